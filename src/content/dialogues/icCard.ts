import type { Dialogue } from '@/content/schema'

export const icCardDialogues: Dialogue[] = [
  {
    slug: 'ic-card-top-up',
    scenario: 'icCard',
    pace: 'easy',
    title: {
      en: 'Topping up at the register',
      ja: 'レジでチャージする',
      ko: '계산대에서 충전하기',
      zh_Hant: '在櫃檯加值',
    },
    lines: [
      {
        speaker: 'customer',
        written: 'すみません、このカードにチャージできますか？',
        reading: 'すみません、このカードにチャージできますか？',
        speech: "すみませ'ん、この か'ーどに ちゃ'ーじ できま'すか？",
        meanings: {
          en: 'Excuse me, can I top up this card?',
          ja: 'カードにお金を入れられるか聞いている',
          ko: '저기요, 이 카드 충전할 수 있나요?',
          zh_Hant: '不好意思，這張卡可以加值嗎？',
        },
      },
      {
        speaker: 'staff',
        written: 'はい。おいくらチャージしますか？',
        reading: 'はい。おいくらチャージしますか？',
        speech: "は'い。おいくら ちゃ'ーじしますか？",
        meanings: {
          en: 'Yes. How much would you like to add?',
          ja: '入れる金額を聞いている',
          ko: '네. 얼마 충전하시겠어요?',
          zh_Hant: '可以。請問要加值多少？',
        },
      },
      {
        speaker: 'customer',
        written: '3,000円お願いします。',
        reading: 'さんぜんえんおねがいします。',
        speech: "さんぜんえん おねがいしま'す。",
        meanings: {
          en: '3,000 yen, please.',
          ja: '入れる金額を伝えている',
          ko: '3,000엔 해 주세요.',
          zh_Hant: '麻煩加值3,000日圓。',
        },
      },
      {
        speaker: 'staff',
        written: 'では、カードをここに置いてください。',
        reading: 'では、カードをここにおいてください。',
        speech: "で'わ、か'ーどお ここに おいてくださ'い。",
        meanings: {
          en: 'Please put your card here, then.',
          ja: '機械の上にカードをのせてほしい',
          ko: '그럼 카드를 여기에 올려 주세요.',
          zh_Hant: '那請把卡片放在這裡。',
        },
      },
      {
        speaker: 'customer',
        written: 'はい。5,000円札でもいいですか？',
        reading: 'はい。ごせんえんさつでもいいですか？',
        speech: "は'い。ごせんえ'んさつでも い'ーですか？",
        meanings: {
          en: 'OK. Is a 5,000-yen bill all right?',
          ja: '大きいお札で払えるか聞いている',
          ko: '네. 5,000엔짜리도 괜찮나요?',
          zh_Hant: '好。可以用五千日圓的鈔票嗎？',
        },
      },
      {
        speaker: 'staff',
        written: 'はい。2,000円のお返しです。レシートはご利用ですか？',
        reading: 'はい。にせんえんのおかえしです。レシートはごりようですか？',
        speech:
          "は'い。にせんえんの おかえしで'す。れし'ーとわ ごりよーで'すか？",
        meanings: {
          en: 'Yes. Here’s 2,000 yen in change. Would you like the receipt?',
          ja: 'おつりを渡して、レシートがいるか聞いている',
          ko: '네. 거스름돈 2,000엔입니다. 영수증 필요하세요?',
          zh_Hant: '可以。找您2,000日圓。需要收據嗎？',
        },
      },
      {
        speaker: 'customer',
        written: 'いえ、レシートは大丈夫です。',
        reading: 'いえ、レシートはだいじょうぶです。',
        speech: "い'え、れし'ーとわ だいじょ'ーぶです。",
        meanings: {
          en: 'No, I don’t need the receipt.',
          ja: 'レシートを断っている',
          ko: '아니요, 영수증은 괜찮아요.',
          zh_Hant: '不，收據不用了。',
        },
      },
      {
        speaker: 'staff',
        written: 'ありがとうございました。',
        reading: 'ありがとうございました。',
        speech: "あり'がとー ございま'した。",
        meanings: {
          en: 'Thank you very much.',
          ja: '帰る客へのお礼',
          ko: '감사합니다.',
          zh_Hant: '謝謝光臨。',
        },
      },
    ],
    questions: [
      {
        slug: 'amount',
        mode: 'comprehension',
        line: 2,
        prompt: {
          en: 'How much does the customer add to the card?',
          ja: '客はいくらチャージしましたか。',
          ko: '손님은 얼마를 충전했나요?',
          zh_Hant: '客人加值了多少錢？',
        },
        options: [
          {
            written: '5,000円',
            reading: 'ごせんえん',
            speech: 'ごせんえん',
            meanings: {
              en: '5,000 yen',
              ja: '千円札5枚',
              ko: '5,000엔',
              zh_Hant: '5,000日圓',
            },
          },
          {
            written: '2,000円',
            reading: 'にせんえん',
            speech: 'にせんえん',
            meanings: {
              en: '2,000 yen',
              ja: '千円札2枚',
              ko: '2,000엔',
              zh_Hant: '2,000日圓',
            },
          },
          {
            written: '8,000円',
            reading: 'はっせんえん',
            speech: 'はっせんえん',
            meanings: {
              en: '8,000 yen',
              ja: '千円札8枚',
              ko: '8,000엔',
              zh_Hant: '8,000日圓',
            },
          },
          {
            written: '3,000円',
            reading: 'さんぜんえん',
            speech: 'さんぜんえん',
            meanings: {
              en: '3,000 yen',
              ja: '千円札3枚',
              ko: '3,000엔',
              zh_Hant: '3,000日圓',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'card',
        mode: 'comprehension',
        line: 3,
        prompt: {
          en: 'What is the customer told to do with the card?',
          ja: '客はカードをどうするように言われましたか。',
          ko: '점원은 카드를 어떻게 하라고 했나요?',
          zh_Hant: '店員請客人怎麼處理卡片？',
        },
        options: [
          {
            written: '置く',
            reading: 'おく',
            speech: 'おく',
            meanings: {
              en: 'Put it down',
              ja: '上にのせる',
              ko: '올려놓는다',
              zh_Hant: '放上去',
            },
          },
          {
            written: '差し込む',
            reading: 'さしこむ',
            speech: "さしこ'む",
            meanings: {
              en: 'Insert it',
              ja: '機械の中に入れる',
              ko: '꽂는다',
              zh_Hant: '插進去',
            },
          },
          {
            written: '渡す',
            reading: 'わたす',
            speech: 'わたす',
            meanings: {
              en: 'Hand it over',
              ja: '店の人に預ける',
              ko: '건넨다',
              zh_Hant: '交給店員',
            },
          },
          {
            written: '拭く',
            reading: 'ふく',
            speech: 'ふく',
            meanings: {
              en: 'Wipe it',
              ja: 'こすってきれいにする',
              ko: '닦는다',
              zh_Hant: '擦一擦',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'handed-over',
        mode: 'comprehension',
        line: 4,
        prompt: {
          en: 'What does the customer pay with?',
          ja: '客は何で払いましたか。',
          ko: '손님은 무엇으로 냈나요?',
          zh_Hant: '客人用什麼付款？',
        },
        options: [
          {
            written: '1万円札',
            reading: 'いちまんえんさつ',
            speech: "いちまんえ'んさつ",
            meanings: {
              en: 'A 10,000-yen bill',
              ja: '10,000円のお札',
              ko: '만 엔짜리 지폐',
              zh_Hant: '一萬日圓鈔票',
            },
          },
          {
            written: '千円札',
            reading: 'せんえんさつ',
            speech: "せんえ'んさつ",
            meanings: {
              en: '1,000-yen bills',
              ja: '1,000円のお札',
              ko: '천 엔짜리 지폐',
              zh_Hant: '一千日圓鈔票',
            },
          },
          {
            written: '5千円札',
            reading: 'ごせんえんさつ',
            speech: "ごせんえ'んさつ",
            meanings: {
              en: 'A 5,000-yen bill',
              ja: '5,000円のお札',
              ko: '오천 엔짜리 지폐',
              zh_Hant: '五千日圓鈔票',
            },
          },
          {
            written: 'クレジットカード',
            reading: 'クレジットカード',
            speech: "くれじっとか'ーど",
            meanings: {
              en: 'A credit card',
              ja: 'あとで払うカード',
              ko: '신용카드',
              zh_Hant: '信用卡',
            },
          },
        ],
        correctIndex: 2,
      },
      {
        slug: 'large-note',
        mode: 'paraphrase',
        line: 4,
        options: [
          {
            written: '5千円札をもらえますか？',
            reading: 'ごせんえんさつをもらえますか？',
            speech: "ごせんえ'んさつお もらえま'すか？",
            meanings: {
              en: 'Can I have a 5,000-yen bill?',
              ja: 'お札がほしいと言っている',
              ko: '오천 엔짜리를 주실 수 있나요?',
              zh_Hant: '可以給我一張五千日圓的鈔票嗎？',
            },
          },
          {
            written: '残りは5千円ですか？',
            reading: 'のこりはごせんえんですか？',
            speech: "のこり'わ ごせんえんで'すか？",
            meanings: {
              en: 'Is there 5,000 yen left?',
              ja: '残高を聞いている',
              ko: '잔액이 오천 엔인가요?',
              zh_Hant: '餘額是五千日圓嗎？',
            },
          },
          {
            written: '5千円札で払えますか？',
            reading: 'ごせんえんさつではらえますか？',
            speech: "ごせんえ'んさつで はらえま'すか？",
            meanings: {
              en: 'Can I pay with a 5,000-yen bill?',
              ja: 'このお札が使えるか聞いている',
              ko: '오천 엔짜리로 내도 되나요?',
              zh_Hant: '可以用五千日圓的鈔票付嗎？',
            },
          },
          {
            written: '5千円札が落ちましたよ。',
            reading: 'ごせんえんさつがおちましたよ。',
            speech: "ごせんえ'んさつが おちま'したよ。",
            meanings: {
              en: 'You dropped a 5,000-yen bill.',
              ja: 'お札を落としたと教えている',
              ko: '오천 엔짜리가 떨어졌어요.',
              zh_Hant: '您的五千日圓鈔票掉了。',
            },
          },
        ],
        correctIndex: 2,
      },
      {
        slug: 'receipt',
        mode: 'paraphrase',
        line: 6,
        options: [
          {
            written: 'レシートをください。',
            reading: 'レシートをください。',
            speech: "れし'ーとお くださ'い。",
            meanings: {
              en: 'The receipt, please.',
              ja: 'レシートがほしい',
              ko: '영수증 주세요.',
              zh_Hant: '請給我收據。',
            },
          },
          {
            written: 'レシートが違います。',
            reading: 'レシートがちがいます。',
            speech: "れし'ーとが ちがいま'す。",
            meanings: {
              en: 'The receipt is wrong.',
              ja: 'レシートに間違いがある',
              ko: '영수증이 잘못됐어요.',
              zh_Hant: '收據不對。',
            },
          },
          {
            written: 'レシートをなくしました。',
            reading: 'レシートをなくしました。',
            speech: "れし'ーとお なくしま'した。",
            meanings: {
              en: 'I lost the receipt.',
              ja: 'レシートが見つからない',
              ko: '영수증을 잃어버렸어요.',
              zh_Hant: '我把收據弄丟了。',
            },
          },
          {
            written: 'レシートはいりません。',
            reading: 'レシートはいりません。',
            speech: "れし'ーとわ いりませ'ん。",
            meanings: {
              en: 'I don’t want the receipt.',
              ja: 'レシートをもらわない',
              ko: '영수증은 필요 없어요.',
              zh_Hant: '我不需要收據。',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'how-much',
        mode: 'quickResponse',
        line: 1,
        options: [
          {
            written: '1枚でお願いします。',
            reading: 'いちまいでおねがいします。',
            speech: "いち'まいで おねがいしま'す。",
            meanings: {
              en: 'Just one sheet, please.',
              ja: '枚数を答えている',
              ko: '한 장 주세요.',
              zh_Hant: '麻煩給我一張。',
            },
          },
          {
            written: '温めてください。',
            reading: 'あたためてください。',
            speech: "あたた'めて くださ'い。",
            meanings: {
              en: 'Please heat it up.',
              ja: '電子レンジを使ってほしい',
              ko: '데워 주세요.',
              zh_Hant: '請幫我加熱。',
            },
          },
          {
            written: '1,000円でお願いします。',
            reading: 'せんえんでおねがいします。',
            speech: "せんえんで おねがいしま'す。",
            meanings: {
              en: '1,000 yen, please.',
              ja: '金額を答えている',
              ko: '1,000엔 해 주세요.',
              zh_Hant: '麻煩1,000日圓。',
            },
          },
        ],
        correctIndex: 2,
      },
      {
        slug: 'place-card',
        mode: 'quickResponse',
        line: 3,
        options: [
          {
            written: 'はい、ここですね。',
            reading: 'はい、ここですね。',
            speech: "は'い、ここで'すね。",
            meanings: {
              en: 'OK, right here?',
              ja: '置く場所を確かめている',
              ko: '네, 여기요?',
              zh_Hant: '好，是這裡吧。',
            },
          },
          {
            written: 'はい、おいしいです。',
            reading: 'はい、おいしいです。',
            speech: "は'い、おいし'ーです。",
            meanings: {
              en: 'Yes, it’s tasty.',
              ja: '味がいいと言っている',
              ko: '네, 맛있어요.',
              zh_Hant: '對，很好吃。',
            },
          },
          {
            written: 'はい、どういたしまして。',
            reading: 'はい、どういたしまして。',
            speech: "は'い、ど'ー いたしま'して。",
            meanings: {
              en: 'Sure, you’re welcome.',
              ja: 'お礼への返事',
              ko: '네, 천만에요.',
              zh_Hant: '好，不客氣。',
            },
          },
        ],
        correctIndex: 0,
      },
    ],
  },
  {
    slug: 'ic-card-checkout',
    scenario: 'icCard',
    pace: 'natural',
    title: {
      en: 'A hitch at the checkout',
      ja: 'レジで困ったとき',
      ko: '계산하다 생긴 일',
      zh_Hant: '結帳時的小狀況',
    },
    lines: [
      {
        speaker: 'staff',
        written: 'お会計、680円です。袋はご利用ですか？',
        reading:
          'おかいけい、ろっぴゃくはちじゅうえんです。ふくろはごりようですか？',
        speech:
          "おかいけー、ろっぴゃく はちじゅーえんで'す。ふくろ'わ ごりよーで'すか？",
        meanings: {
          en: 'That comes to 680 yen. Would you like a bag?',
          ja: '金額を伝えて、袋がいるか聞いている',
          ko: '680엔입니다. 봉투 필요하세요?',
          zh_Hant: '一共680日圓。需要袋子嗎？',
        },
      },
      {
        speaker: 'customer',
        written: 'いえ、そのままで。支払いは交通系ICで。',
        reading: 'いえ、そのままで。しはらいはこうつうけいアイシーで。',
        speech: "い'え、そのままで。しはらいわ こーつーけー あいし'ーで。",
        meanings: {
          en: 'No, as it is. I’ll pay with my transit card.',
          ja: '袋は断り、電車のカードで払う',
          ko: '아니요, 그냥 주세요. 결제는 교통카드로 할게요.',
          zh_Hant: '不用，這樣就好。我用交通IC卡付。',
        },
      },
      {
        speaker: 'staff',
        written:
          'タッチお願いします。あ、すみません、残高が200円足りないですね。',
        reading:
          'タッチおねがいします。あ、すみません、ざんだかがにひゃくえんたりないですね。',
        speech:
          "た'っち おねがいしま'す。あ'、すみませ'ん、ざ'んだかが にひゃくえん たりな'いですね。",
        meanings: {
          en: 'Please tap your card. Oh, sorry, your balance is 200 yen short.',
          ja: 'カードのお金が200円少ない',
          ko: '카드 대 주세요. 아, 죄송한데 잔액이 200엔 부족하네요.',
          zh_Hant: '請感應卡片。啊，不好意思，餘額還差200日圓。',
        },
      },
      {
        speaker: 'customer',
        written:
          'あれ？じゃあ、チャージします。クレジットカードでもできますか？',
        reading:
          'あれ？じゃあ、チャージします。クレジットカードでもできますか？',
        speech:
          "あれ？じゃ'ー、ちゃ'ーじします。くれじっとか'ーどでも できま'すか？",
        meanings: {
          en: 'Oh? I’ll top it up, then. Can I do that by credit card?',
          ja: 'クレジットカードでお金を入れられるか聞いている',
          ko: '어? 그럼 충전할게요. 신용카드로도 되나요?',
          zh_Hant: '咦？那我要加值。也可以用信用卡嗎？',
        },
      },
      {
        speaker: 'staff',
        written: '申し訳ありません、チャージは現金のみとなっております。',
        reading:
          'もうしわけありません、チャージはげんきんのみとなっております。',
        speech:
          "もーしわけ ありませ'ん、ちゃ'ーじわ げんき'んのみと な'って おりま'す。",
        meanings: {
          en: 'I’m sorry, top-ups are cash only.',
          ja: 'お金を入れるときは現金しか使えない',
          ko: '죄송합니다, 충전은 현금으로만 가능합니다.',
          zh_Hant: '很抱歉，加值只收現金。',
        },
      },
      {
        speaker: 'customer',
        written: 'そうなんですね。じゃあ、500円だけ入れてもらえますか？',
        reading: 'そうなんですね。じゃあ、ごひゃくえんだけいれてもらえますか？',
        speech:
          "そ'ーなんですね。じゃ'ー、ごひゃくえんだけ いれてもらえま'すか？",
        meanings: {
          en: 'I see. Could you add just 500 yen, then?',
          ja: '少しだけチャージしたい',
          ko: '그렇군요. 그럼 500엔만 넣어 주실래요?',
          zh_Hant: '這樣啊。那可以只加500日圓嗎？',
        },
      },
      {
        speaker: 'staff',
        written: 'すみません、当店では1,000円単位になるんですが。',
        reading: 'すみません、とうてんではせんえんたんいになるんですが。',
        speech: "すみませ'ん、と'ーてんでわ せんえんた'んいに な'るんですが。",
        meanings: {
          en: 'Sorry, here it has to be in units of 1,000 yen.',
          ja: 'この店では1,000円ずつしか入れられない',
          ko: '죄송하지만 저희 매장은 1,000엔 단위로만 돼서요.',
          zh_Hant: '不好意思，本店是以1,000日圓為單位。',
        },
      },
      {
        speaker: 'customer',
        written: 'それなら、帰りの電車代もいるので、2,000円で。',
        reading: 'それなら、かえりのでんしゃだいもいるので、にせんえんで。',
        speech: "それな'ら、かえり'の でんしゃだいも いる'ので、にせんえんで。",
        meanings: {
          en: 'In that case 2,000 yen, since I need the train fare home too.',
          ja: '電車にも乗るから、2,000円入れる',
          ko: '그러면 돌아갈 때 전철 요금도 필요하니까 2,000엔이요.',
          zh_Hant: '那樣的話，回程也要搭電車，就加2,000日圓。',
        },
      },
      {
        speaker: 'staff',
        written: 'かしこまりました。音が鳴るまで、カードを離さないでください。',
        reading:
          'かしこまりました。おとがなるまで、カードをはなさないでください。',
        speech:
          "かしこまりま'した。おと'が なるま'で、か'ーどお はなさ'ないで くださ'い。",
        meanings: {
          en: 'Certainly. Please keep your card in place until the beep.',
          ja: '音がするまでカードを機械に当てておく',
          ko: '알겠습니다. 소리가 날 때까지 카드를 떼지 마세요.',
          zh_Hant: '好的。聽到聲音之前，請不要把卡片拿開。',
        },
      },
    ],
    questions: [
      {
        slug: 'total',
        mode: 'comprehension',
        line: 0,
        prompt: {
          en: 'What is the total for the purchase?',
          ja: '買い物の合計はいくらですか。',
          ko: '물건값은 모두 얼마인가요?',
          zh_Hant: '購物金額一共是多少？',
        },
        options: [
          {
            written: '860円',
            reading: 'はっぴゃくろくじゅうえん',
            speech: 'はっぴゃく ろくじゅーえん',
            meanings: {
              en: '860 yen',
              ja: '900円より40円安い',
              ko: '860엔',
              zh_Hant: '860日圓',
            },
          },
          {
            written: '608円',
            reading: 'ろっぴゃくはちえん',
            speech: 'ろっぴゃく はちえん',
            meanings: {
              en: '608 yen',
              ja: '600円より8円高い',
              ko: '608엔',
              zh_Hant: '608日圓',
            },
          },
          {
            written: '180円',
            reading: 'ひゃくはちじゅうえん',
            speech: 'ひゃくはちじゅーえん',
            meanings: {
              en: '180 yen',
              ja: '200円より20円安い',
              ko: '180엔',
              zh_Hant: '180日圓',
            },
          },
          {
            written: '680円',
            reading: 'ろっぴゃくはちじゅうえん',
            speech: 'ろっぴゃく はちじゅーえん',
            meanings: {
              en: '680 yen',
              ja: '700円より20円安い',
              ko: '680엔',
              zh_Hant: '680日圓',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'problem',
        mode: 'comprehension',
        line: 2,
        prompt: {
          en: 'Why does the first payment fail?',
          ja: '最初に払えなかったのはなぜですか。',
          ko: '처음에 결제가 안 된 이유는 무엇인가요?',
          zh_Hant: '一開始為什麼無法付款？',
        },
        options: [
          {
            written: 'カードを忘れた',
            reading: 'カードをわすれた',
            speech: "か'ーどお わすれた",
            meanings: {
              en: 'The card was left behind',
              ja: 'カードを持っていない',
              ko: '카드를 두고 왔다',
              zh_Hant: '忘了帶卡片',
            },
          },
          {
            written: '残高が少ない',
            reading: 'ざんだかがすくない',
            speech: "ざ'んだかが すくな'い",
            meanings: {
              en: 'The balance is low',
              ja: 'カードのお金が足りない',
              ko: '잔액이 적다',
              zh_Hant: '餘額不足',
            },
          },
          {
            written: '機械が壊れた',
            reading: 'きかいがこわれた',
            speech: "きか'いが こわ'れた",
            meanings: {
              en: 'The reader broke',
              ja: 'レジが動かない',
              ko: '기계가 고장 났다',
              zh_Hant: '機器壞了',
            },
          },
          {
            written: 'タッチが短すぎた',
            reading: 'タッチがみじかすぎた',
            speech: "た'っちが みじかす'ぎた",
            meanings: {
              en: 'The tap was too quick',
              ja: 'カードをすぐ離した',
              ko: '카드를 너무 빨리 뗐다',
              zh_Hant: '感應時間太短',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'amount',
        mode: 'comprehension',
        line: 7,
        prompt: {
          en: 'How much does the customer add in the end?',
          ja: '客は結局いくらチャージしますか。',
          ko: '손님은 결국 얼마를 충전하나요?',
          zh_Hant: '客人最後加值多少錢？',
        },
        options: [
          {
            written: '1,000円',
            reading: 'せんえん',
            speech: 'せんえん',
            meanings: {
              en: '1,000 yen',
              ja: '千円札1枚',
              ko: '1,000엔',
              zh_Hant: '1,000日圓',
            },
          },
          {
            written: '500円',
            reading: 'ごひゃくえん',
            speech: 'ごひゃくえん',
            meanings: {
              en: '500 yen',
              ja: '100円玉5枚',
              ko: '500엔',
              zh_Hant: '500日圓',
            },
          },
          {
            written: '2,000円',
            reading: 'にせんえん',
            speech: 'にせんえん',
            meanings: {
              en: '2,000 yen',
              ja: '千円札2枚',
              ko: '2,000엔',
              zh_Hant: '2,000日圓',
            },
          },
          {
            written: '200円',
            reading: 'にひゃくえん',
            speech: 'にひゃくえん',
            meanings: {
              en: '200 yen',
              ja: '100円玉2枚',
              ko: '200엔',
              zh_Hant: '200日圓',
            },
          },
        ],
        correctIndex: 2,
      },
      {
        slug: 'accepted',
        mode: 'paraphrase',
        line: 4,
        options: [
          {
            written: '現金は使えません。',
            reading: 'げんきんはつかえません。',
            speech: "げんき'んわ つかえませ'ん。",
            meanings: {
              en: 'You can’t use cash.',
              ja: 'お札や硬貨はだめだ',
              ko: '현금은 쓸 수 없어요.',
              zh_Hant: '不能用現金。',
            },
          },
          {
            written: '現金しか使えません。',
            reading: 'げんきんしかつかえません。',
            speech: "げんき'んしか つかえませ'ん。",
            meanings: {
              en: 'You can use only cash.',
              ja: 'お札や硬貨だけ使える',
              ko: '현금만 쓸 수 있어요.',
              zh_Hant: '只能用現金。',
            },
          },
          {
            written: '現金でもカードでもいいです。',
            reading: 'げんきんでもカードでもいいです。',
            speech: "げんき'んでも か'ーどでも い'ーです。",
            meanings: {
              en: 'Cash or card is fine.',
              ja: 'どちらも使える',
              ko: '현금도 카드도 돼요.',
              zh_Hant: '現金或刷卡都可以。',
            },
          },
          {
            written: '飲み物は現金で買えます。',
            reading: 'のみものはげんきんでかえます。',
            speech: "のみ'ものわ げんき'んで かえま'す。",
            meanings: {
              en: 'You can buy drinks with cash.',
              ja: 'ジュースなどにはお札や硬貨が使える',
              ko: '음료는 현금으로 살 수 있어요.',
              zh_Hant: '飲料可以用現金買。',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'beep',
        mode: 'paraphrase',
        line: 8,
        options: [
          {
            written: '音がしてから、当てます。',
            reading: 'おとがしてから、あてます。',
            speech: "おと'が してか'ら、あてま'す。",
            meanings: {
              en: 'Tap it after the beep.',
              ja: '鳴ったあとでカードを置く',
              ko: '소리가 난 다음에 대요.',
              zh_Hant: '發出聲音後再貼上去。',
            },
          },
          {
            written: '音がする前に、取ります。',
            reading: 'おとがするまえに、とります。',
            speech: "おと'が する ま'えに、とりま'す。",
            meanings: {
              en: 'Take it away before the beep.',
              ja: '鳴るより早くカードを離す',
              ko: '소리가 나기 전에 떼요.',
              zh_Hant: '發出聲音前就拿開。',
            },
          },
          {
            written: '音がするまで、しゃべりません。',
            reading: 'おとがするまで、しゃべりません。',
            speech: "おと'が するま'で、しゃべりませ'ん。",
            meanings: {
              en: 'Don’t talk until it beeps.',
              ja: '鳴るまで静かにする',
              ko: '소리가 날 때까지 말하지 않아요.',
              zh_Hant: '發出聲音前不要說話。',
            },
          },
          {
            written: '音がするまで、当てておきます。',
            reading: 'おとがするまで、あてておきます。',
            speech: "おと'が するま'で、あてて おきま'す。",
            meanings: {
              en: 'Hold it there until it beeps.',
              ja: '鳴ったらカードを取っていい',
              ko: '소리가 날 때까지 대고 있어요.',
              zh_Hant: '貼著直到發出聲音。',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'bag',
        mode: 'quickResponse',
        line: 0,
        options: [
          {
            written: '1枚ください。',
            reading: 'いちまいください。',
            speech: "いち'まい くださ'い。",
            meanings: {
              en: 'One, please.',
              ja: '袋を頼んでいる',
              ko: '한 장 주세요.',
              zh_Hant: '請給我一個。',
            },
          },
          {
            written: 'お風呂はあとで入ります。',
            reading: 'おふろはあとではいります。',
            speech: "おふろわ あ'とで はいりま'す。",
            meanings: {
              en: 'I’ll take a bath later.',
              ja: '入浴の予定を答えている',
              ko: '목욕은 나중에 할게요.',
              zh_Hant: '我晚點再泡澡。',
            },
          },
          {
            written: '料理は苦手です。',
            reading: 'りょうりはにがてです。',
            speech: "りょ'ーりわ にがてで'す。",
            meanings: {
              en: 'I’m no good at cooking.',
              ja: '食事をうまく作れない',
              ko: '요리는 잘 못해요.',
              zh_Hant: '我不擅長做菜。',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'units',
        mode: 'quickResponse',
        line: 6,
        options: [
          {
            written: 'では、1,000円にします。',
            reading: 'では、せんえんにします。',
            speech: "で'わ、せんえんに しま'す。",
            meanings: {
              en: 'I’ll make it 1,000 yen, then.',
              ja: '入れられる金額を選んでいる',
              ko: '그럼 1,000엔으로 할게요.',
              zh_Hant: '那就1,000日圓。',
            },
          },
          {
            written: 'では、1,500円にします。',
            reading: 'では、せんごひゃくえんにします。',
            speech: "で'わ、せ'ん ごひゃくえんに しま'す。",
            meanings: {
              en: 'I’ll make it 1,500 yen, then.',
              ja: '500円の端数がある金額を選んでいる',
              ko: '그럼 1,500엔으로 할게요.',
              zh_Hant: '那就1,500日圓。',
            },
          },
          {
            written: 'では、100円にします。',
            reading: 'では、ひゃくえんにします。',
            speech: "で'わ、ひゃくえんに しま'す。",
            meanings: {
              en: 'I’ll make it 100 yen, then.',
              ja: '硬貨1枚の金額を選んでいる',
              ko: '그럼 100엔으로 할게요.',
              zh_Hant: '那就100日圓。',
            },
          },
        ],
        correctIndex: 0,
      },
    ],
  },
]
