import type { Dialogue } from '@/content/schema'

export const taxiDialogues: Dialogue[] = [
  {
    slug: 'taxi-in-town',
    scenario: 'taxi',
    pace: 'easy',
    title: {
      en: 'A ride in town',
      ja: '街の中を移動する',
      ko: '시내에서 이동하기',
      zh_Hant: '在市區搭車',
    },
    lines: [
      {
        speaker: 'staff',
        written: 'ご乗車ありがとうございます。どちらまでですか？',
        reading: 'ごじょうしゃありがとうございます。どちらまでですか？',
        speech: "ごじょーしゃ あり'がとー ございま'す。ど'ちらまでですか？",
        meanings: {
          en: 'Welcome aboard. Where to?',
          ja: '行き先を聞いている',
          ko: '어서 오세요. 어디까지 가세요?',
          zh_Hant: '感謝搭乘。請問到哪裡？',
        },
      },
      {
        speaker: 'customer',
        written: '東京駅までお願いします。何分くらいかかりますか？',
        reading:
          'とうきょうえきまでおねがいします。なんぷんくらいかかりますか？',
        speech:
          "とーきょ'ーえきまで おねがいしま'す。な'んぷんくらい かかりま'すか？",
        meanings: {
          en: 'Tokyo Station, please. About how many minutes will it take?',
          ja: '行き先を伝えて、かかる時間を聞いている',
          ko: '도쿄역까지 가 주세요. 몇 분쯤 걸려요?',
          zh_Hant: '麻煩到東京車站。大概要幾分鐘？',
        },
      },
      {
        speaker: 'staff',
        written: '15分くらいです。シートベルトをお願いします。',
        reading: 'じゅうごふんくらいです。シートベルトをおねがいします。',
        speech: "じゅ'ーごふんくらいです。しーとべ'るとお おねがいしま'す。",
        meanings: {
          en: 'About fifteen minutes. Please fasten your seat belt.',
          ja: '時間を答えて、ベルトを締めるよう頼んでいる',
          ko: '15분쯤 걸려요. 안전벨트 매 주세요.',
          zh_Hant: '大約十五分鐘。請繫上安全帶。',
        },
      },
      {
        speaker: 'staff',
        written: 'お客さん、もうすぐ着きますよ。',
        reading: 'おきゃくさん、もうすぐつきますよ。',
        speech: "おきゃくさん、もーす'ぐ つきま'すよ。",
        meanings: {
          en: 'We’re almost there.',
          ja: 'あと少しで到着する',
          ko: '손님, 곧 도착합니다.',
          zh_Hant: '快到了喔。',
        },
      },
      {
        speaker: 'customer',
        written: 'じゃあ、あの銀行の前で止めてください。',
        reading: 'じゃあ、あのぎんこうのまえでとめてください。',
        speech: "じゃ'ー、あの ぎんこーの ま'えで とめてくださ'い。",
        meanings: {
          en: 'Then please stop in front of that bank.',
          ja: '降りる場所を伝えている',
          ko: '그럼 저 은행 앞에서 세워 주세요.',
          zh_Hant: '那請停在那間銀行前面。',
        },
      },
      {
        speaker: 'staff',
        written: 'はい。1,800円です。',
        reading: 'はい。せんはっぴゃくえんです。',
        speech: "は'い。せ'ん はっぴゃくえんで'す。",
        meanings: {
          en: 'Sure. That’s 1,800 yen.',
          ja: '料金を伝えている',
          ko: '네. 1,800엔입니다.',
          zh_Hant: '好的，1,800日圓。',
        },
      },
      {
        speaker: 'customer',
        written: '2,000円でお願いします。',
        reading: 'にせんえんでおねがいします。',
        speech: "にせんえんで おねがいしま'す。",
        meanings: {
          en: 'Here’s 2,000 yen.',
          ja: '千円札を2枚渡している',
          ko: '여기 2,000엔이요.',
          zh_Hant: '給您2,000日圓。',
        },
      },
      {
        speaker: 'staff',
        written: '200円のお返しです。お忘れ物にご注意ください。',
        reading:
          'にひゃくえんのおかえしです。おわすれものにごちゅういください。',
        speech:
          "にひゃくえんの おかえしで'す。おわすれものに ごちゅ'ーい くださ'い。",
        meanings: {
          en: 'Here’s 200 yen in change. Please don’t leave anything behind.',
          ja: 'おつりを渡し、荷物を忘れないよう言っている',
          ko: '거스름돈 200엔입니다. 두고 내리는 물건 없도록 주의하세요.',
          zh_Hant: '找您200日圓。請記得隨身物品。',
        },
      },
    ],
    questions: [
      {
        slug: 'duration',
        mode: 'comprehension',
        line: 2,
        prompt: {
          en: 'About how long does the ride take?',
          ja: '目的地までどのくらいかかりますか。',
          ko: '목적지까지 얼마나 걸리나요?',
          zh_Hant: '到目的地大約要多久？',
        },
        options: [
          {
            written: '15分',
            reading: 'じゅうごふん',
            speech: "じゅ'ーごふん",
            meanings: {
              en: 'Fifteen minutes',
              ja: '1時間の4分の1',
              ko: '15분',
              zh_Hant: '十五分鐘',
            },
          },
          {
            written: '50分',
            reading: 'ごじゅっぷん',
            speech: "ごじゅ'っぷん",
            meanings: {
              en: 'Fifty minutes',
              ja: '1時間より10分短い',
              ko: '50분',
              zh_Hant: '五十分鐘',
            },
          },
          {
            written: '5分',
            reading: 'ごふん',
            speech: "ご'ふん",
            meanings: {
              en: 'Five minutes',
              ja: '10分の半分',
              ko: '5분',
              zh_Hant: '五分鐘',
            },
          },
          {
            written: '25分',
            reading: 'にじゅうごふん',
            speech: "に'じゅー ご'ふん",
            meanings: {
              en: 'Twenty-five minutes',
              ja: '30分より5分短い',
              ko: '25분',
              zh_Hant: '二十五分鐘',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'drop-off',
        mode: 'comprehension',
        line: 4,
        prompt: {
          en: 'Where does the passenger get out?',
          ja: '客はどこで降りますか。',
          ko: '손님은 어디에서 내리나요?',
          zh_Hant: '乘客在哪裡下車？',
        },
        options: [
          {
            written: '信号の前',
            reading: 'しんごうのまえ',
            speech: "しんごーの ま'え",
            meanings: {
              en: 'Before a traffic light',
              ja: '赤や青に光るものの手前',
              ko: '신호등 앞',
              zh_Hant: '紅綠燈前面',
            },
          },
          {
            written: '病院の前',
            reading: 'びょういんのまえ',
            speech: "びょーいんの ま'え",
            meanings: {
              en: 'In front of a hospital',
              ja: '医者がいる所の正面',
              ko: '병원 앞',
              zh_Hant: '醫院前面',
            },
          },
          {
            written: '銀行の前',
            reading: 'ぎんこうのまえ',
            speech: "ぎんこーの ま'え",
            meanings: {
              en: 'In front of a bank',
              ja: 'お金を預ける所の正面',
              ko: '은행 앞',
              zh_Hant: '銀行前面',
            },
          },
          {
            written: '銀行の裏',
            reading: 'ぎんこうのうら',
            speech: "ぎんこーの うら'",
            meanings: {
              en: 'Behind a bank',
              ja: 'お金を預ける所の後ろ',
              ko: '은행 뒤',
              zh_Hant: '銀行後面',
            },
          },
        ],
        correctIndex: 2,
      },
      {
        slug: 'fare',
        mode: 'comprehension',
        line: 5,
        prompt: {
          en: 'How much is the fare?',
          ja: '料金はいくらですか。',
          ko: '요금은 얼마인가요?',
          zh_Hant: '車資是多少？',
        },
        options: [
          {
            written: '1,800円',
            reading: 'せんはっぴゃくえん',
            speech: "せ'ん はっぴゃくえん",
            meanings: {
              en: '1,800 yen',
              ja: '2,000円より200円安い',
              ko: '1,800엔',
              zh_Hant: '1,800日圓',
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
            written: '1,600円',
            reading: 'せんろっぴゃくえん',
            speech: "せ'ん ろっぴゃくえん",
            meanings: {
              en: '1,600 yen',
              ja: '2,000円より400円安い',
              ko: '1,600엔',
              zh_Hant: '1,600日圓',
            },
          },
          {
            written: '2,800円',
            reading: 'にせんはっぴゃくえん',
            speech: "にせ'ん はっぴゃくえん",
            meanings: {
              en: '2,800 yen',
              ja: '3,000円より200円安い',
              ko: '2,800엔',
              zh_Hant: '2,800日圓',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'arriving',
        mode: 'paraphrase',
        line: 3,
        options: [
          {
            written: 'もう目的地に着きました。',
            reading: 'もうもくてきちにつきました。',
            speech: "も'ー もくてき'ちに つきま'した。",
            meanings: {
              en: 'We have already arrived.',
              ja: '今、目的地にいる',
              ko: '벌써 도착했어요.',
              zh_Hant: '已經到了。',
            },
          },
          {
            written: 'まだしばらくかかります。',
            reading: 'まだしばらくかかります。',
            speech: "ま'だ しば'らく かかりま'す。",
            meanings: {
              en: 'It will be a while yet.',
              ja: '目的地は遠い',
              ko: '아직 한참 걸려요.',
              zh_Hant: '還要一段時間。',
            },
          },
          {
            written: 'あと少しで到着です。',
            reading: 'あとすこしでとうちゃくです。',
            speech: "あ'と すこ'しで とーちゃくで'す。",
            meanings: {
              en: 'We’ll arrive shortly.',
              ja: '目的地は近い',
              ko: '조금만 더 가면 도착해요.',
              zh_Hant: '再一下就到了。',
            },
          },
          {
            written: 'それでは、これから出発します。',
            reading: 'それでは、これからしゅっぱつします。',
            speech: "それで'わ、これから しゅっぱつしま'す。",
            meanings: {
              en: 'We’re setting off now.',
              ja: '今から走り始める',
              ko: '이제 출발합니다.',
              zh_Hant: '現在要出發了。',
            },
          },
        ],
        correctIndex: 2,
      },
      {
        slug: 'pull-over',
        mode: 'paraphrase',
        line: 4,
        options: [
          {
            written: 'あの銀行の所で降ります。',
            reading: 'あのぎんこうのところでおります。',
            speech: "あの ぎんこーの ところ'で おりま'す。",
            meanings: {
              en: 'I’ll get out at that bank.',
              ja: '銀行まで乗る',
              ko: '저 은행 있는 데서 내릴게요.',
              zh_Hant: '我在那間銀行那邊下車。',
            },
          },
          {
            written: 'あの銀行の角を曲がります。',
            reading: 'あのぎんこうのかどをまがります。',
            speech: "あの ぎんこーの か'どお まがりま'す。",
            meanings: {
              en: 'We turn at that bank.',
              ja: '銀行で道を変える',
              ko: '저 은행 모퉁이에서 돌아요.',
              zh_Hant: '在那間銀行的轉角轉彎。',
            },
          },
          {
            written: 'あの銀行を通り過ぎます。',
            reading: 'あのぎんこうをとおりすぎます。',
            speech: "あの ぎんこーお とーりすぎま'す。",
            meanings: {
              en: 'We go past that bank.',
              ja: '銀行より先へ行く',
              ko: '저 은행을 지나쳐 가요.',
              zh_Hant: '要開過那間銀行。',
            },
          },
          {
            written: 'あの銀行に勤めています。',
            reading: 'あのぎんこうにつとめています。',
            speech: "あの ぎんこーに つと'めて いま'す。",
            meanings: {
              en: 'I work at that bank.',
              ja: '銀行が仕事場だ',
              ko: '저 은행에서 일해요.',
              zh_Hant: '我在那間銀行上班。',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'where-to',
        mode: 'quickResponse',
        line: 0,
        options: [
          {
            written: '台湾から来ました。',
            reading: 'たいわんからきました。',
            speech: "たいわ'んから きま'した。",
            meanings: {
              en: 'I’m from Taiwan.',
              ja: '出身を答えている',
              ko: '대만에서 왔어요.',
              zh_Hant: '我從台灣來的。',
            },
          },
          {
            written: '空港へ行ってください。',
            reading: 'くうこうへいってください。',
            speech: "くーこーえ いってくださ'い。",
            meanings: {
              en: 'To the airport, please.',
              ja: '行き先を伝えている',
              ko: '공항으로 가 주세요.',
              zh_Hant: '請到機場。',
            },
          },
          {
            written: '来週の月曜日までです。',
            reading: 'らいしゅうのげつようびまでです。',
            speech: "らいしゅーの げつよ'ーびまでです。",
            meanings: {
              en: 'Until next Monday.',
              ja: '終わる日を答えている',
              ko: '다음 주 월요일까지예요.',
              zh_Hant: '到下週一。',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'paying',
        mode: 'quickResponse',
        line: 5,
        options: [
          {
            written: 'そんなに重いんですか？',
            reading: 'そんなにおもいんですか？',
            speech: "そんなに おもい'んですか？",
            meanings: {
              en: 'Is it that heavy?',
              ja: '重さに驚いている',
              ko: '그렇게 무거워요?',
              zh_Hant: '有那麼重嗎？',
            },
          },
          {
            written: 'カードで払えますか？',
            reading: 'カードではらえますか？',
            speech: "か'ーどで はらえま'すか？",
            meanings: {
              en: 'Can I pay by card?',
              ja: '払い方を聞いている',
              ko: '카드로 계산할 수 있나요?',
              zh_Hant: '可以刷卡嗎？',
            },
          },
          {
            written: 'いらっしゃいませ。',
            reading: 'いらっしゃいませ。',
            speech: "いらっしゃいま'せ。",
            meanings: {
              en: 'Welcome.',
              ja: '店の人が客を迎える言葉',
              ko: '어서 오세요.',
              zh_Hant: '歡迎光臨。',
            },
          },
        ],
        correctIndex: 1,
      },
    ],
  },
  {
    slug: 'taxi-airport',
    scenario: 'taxi',
    pace: 'natural',
    title: {
      en: 'On the way to the airport',
      ja: '空港へ向かう',
      ko: '공항 가는 길',
      zh_Hant: '前往機場',
    },
    lines: [
      {
        speaker: 'customer',
        written: '羽田空港までお願いします。トランク、開けてもらえますか？',
        reading:
          'はねだくうこうまでおねがいします。トランク、あけてもらえますか？',
        speech:
          "はねだく'ーこーまで おねがいしま'す。とら'んく、あけて もらえま'すか？",
        meanings: {
          en: 'Haneda Airport, please. Could you open the trunk?',
          ja: '行き先を伝え、荷物を後ろに積みたいと言っている',
          ko: '하네다 공항까지 가 주세요. 트렁크 좀 열어 주실래요?',
          zh_Hant: '麻煩到羽田機場。可以幫我開後車廂嗎？',
        },
      },
      {
        speaker: 'staff',
        written: 'はい、どうぞ。ターミナルはどちらですか？',
        reading: 'はい、どうぞ。ターミナルはどちらですか？',
        speech: "は'い、ど'ーぞ。た'ーみなるわ ど'ちらですか？",
        meanings: {
          en: 'There you go. Which terminal?',
          ja: '空港のどの建物か聞いている',
          ko: '네, 열었습니다. 어느 터미널로 가세요?',
          zh_Hant: '好的，開好了。請問是哪個航廈？',
        },
      },
      {
        speaker: 'customer',
        written: '第2、あ、すみません、第3です。9時までに着きたいんですけど。',
        reading:
          'だいに、あ、すみません、だいさんです。くじまでにつきたいんですけど。',
        speech:
          "だ'いに、あ'、すみませ'ん、だ'いさんです。く'じまでに つきた'いんですけど。",
        meanings: {
          en: 'Two. Oh, sorry, three. I’d like to be there by nine.',
          ja: '第3だと言い直し、着きたい時刻を伝えている',
          ko: '제2, 아, 죄송해요, 제3터미널이요. 아홉 시까지 도착하고 싶은데요.',
          zh_Hant: '第二，啊，抱歉，是第三航廈。我想在九點前到。',
        },
      },
      {
        speaker: 'staff',
        written:
          'この先、工事で混んでるんですよ。下の道だと、間に合わないかもしれませんね。',
        reading:
          'このさき、こうじでこんでるんですよ。したのみちだと、まにあわないかもしれませんね。',
        speech:
          "このさき、こ'ーじで こ'んでるんですよ。したの みちだと、まにあわ'ないかも しれませ'んね。",
        meanings: {
          en: 'Roadwork is slowing traffic up ahead. On local roads, we might not make it.',
          ja: '工事の渋滞があり、普通の道では遅れそうだ',
          ko: '이 앞이 공사 때문에 막히거든요. 일반 도로로 가면 늦을지도 모르겠네요.',
          zh_Hant: '前面因為施工在塞車。走平面道路可能會來不及喔。',
        },
      },
      {
        speaker: 'customer',
        written: '高速なら、どのくらいかかりますか？',
        reading: 'こうそくなら、どのくらいかかりますか？',
        speech: "こーそくな'ら、どのくらい かかりま'すか？",
        meanings: {
          en: 'How long would it take on the expressway?',
          ja: '高速道路を使ったときの時間を聞いている',
          ko: '고속도로로 가면 얼마나 걸려요?',
          zh_Hant: '走高速公路要多久？',
        },
      },
      {
        speaker: 'staff',
        written: '30分ぐらいですね。下だと1時間はかかります。',
        reading: 'さんじゅっぷんぐらいですね。しただといちじかんはかかります。',
        speech:
          "さんじゅっぷんぐ'らいですね。しただ'と いちじ'かんわ かかりま'す。",
        meanings: {
          en: 'About thirty minutes. Local roads would take at least an hour.',
          ja: '高速なら30分、普通の道なら1時間以上だ',
          ko: '30분쯤이요. 일반 도로로는 한 시간은 걸려요.',
          zh_Hant: '大概三十分鐘。走平面至少要一小時。',
        },
      },
      {
        speaker: 'customer',
        written: 'じゃあ、高速でお願いします。',
        reading: 'じゃあ、こうそくでおねがいします。',
        speech: "じゃ'ー、こーそくで おねがいしま'す。",
        meanings: {
          en: 'The expressway, then, please.',
          ja: '高速道路を選んでいる',
          ko: '그럼 고속도로로 가 주세요.',
          zh_Hant: '那麻煩走高速公路。',
        },
      },
      {
        speaker: 'staff',
        written: '高速代は別にいただきますが、よろしいですか？',
        reading: 'こうそくだいはべつにいただきますが、よろしいですか？',
        speech: "こーそくだいわ べつに いただきま'すが、よろし'ーですか？",
        meanings: {
          en: 'The toll is charged on top. Is that all right?',
          ja: '運賃のほかに、道路の料金もかかる',
          ko: '통행료는 따로 받는데 괜찮으세요?',
          zh_Hant: '過路費要另外收，可以嗎？',
        },
      },
      {
        speaker: 'customer',
        written: 'かまいません。降りるときに、領収書をください。',
        reading: 'かまいません。おりるときに、りょうしゅうしょをください。',
        speech:
          "かまいませ'ん。おり'る とき'に、りょーしゅーしょお くださ'い。",
        meanings: {
          en: 'That’s fine. I’d like a receipt when I get out.',
          ja: 'それでいい。最後にレシートがほしい',
          ko: '괜찮아요. 내릴 때 영수증 주세요.',
          zh_Hant: '沒關係。下車時請給我收據。',
        },
      },
      {
        speaker: 'staff',
        written: 'かしこまりました。では、出発します。',
        reading: 'かしこまりました。では、しゅっぱつします。',
        speech: "かしこまりま'した。で'わ、しゅっぱつしま'す。",
        meanings: {
          en: 'Certainly. Off we go, then.',
          ja: 'わかりました。車を出します',
          ko: '알겠습니다. 그럼 출발하겠습니다.',
          zh_Hant: '好的，那我們出發了。',
        },
      },
    ],
    questions: [
      {
        slug: 'terminal',
        mode: 'comprehension',
        line: 2,
        prompt: {
          en: 'Where is the passenger going?',
          ja: '客はどこへ行きますか。',
          ko: '손님은 어디로 가나요?',
          zh_Hant: '乘客要去哪裡？',
        },
        options: [
          {
            written: '羽田の第3',
            reading: 'はねだのだいさん',
            speech: "はねだの だ'いさん",
            meanings: {
              en: 'Haneda, Terminal 3',
              ja: '羽田空港の3番目のターミナル',
              ko: '하네다 제3터미널',
              zh_Hant: '羽田第三航廈',
            },
          },
          {
            written: '羽田の第2',
            reading: 'はねだのだいに',
            speech: "はねだの だ'いに",
            meanings: {
              en: 'Haneda, Terminal 2',
              ja: '羽田空港の2番目のターミナル',
              ko: '하네다 제2터미널',
              zh_Hant: '羽田第二航廈',
            },
          },
          {
            written: '成田の第3',
            reading: 'なりたのだいさん',
            speech: "な'りたの だ'いさん",
            meanings: {
              en: 'Narita, Terminal 3',
              ja: '成田空港の3番目のターミナル',
              ko: '나리타 제3터미널',
              zh_Hant: '成田第三航廈',
            },
          },
          {
            written: '成田の第2',
            reading: 'なりたのだいに',
            speech: "な'りたの だ'いに",
            meanings: {
              en: 'Narita, Terminal 2',
              ja: '成田空港の2番目のターミナル',
              ko: '나리타 제2터미널',
              zh_Hant: '成田第二航廈',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'traffic',
        mode: 'comprehension',
        line: 3,
        prompt: {
          en: 'Why is the road busy?',
          ja: '道が混んでいるのはなぜですか。',
          ko: '길이 막히는 이유는 무엇인가요?',
          zh_Hant: '路上為什麼塞車？',
        },
        options: [
          {
            written: '事故',
            reading: 'じこ',
            speech: "じ'こ",
            meanings: {
              en: 'An accident',
              ja: '車がぶつかること',
              ko: '사고',
              zh_Hant: '車禍',
            },
          },
          {
            written: '火事',
            reading: 'かじ',
            speech: "か'じ",
            meanings: {
              en: 'A fire',
              ja: '建物などが燃えること',
              ko: '화재',
              zh_Hant: '火災',
            },
          },
          {
            written: '大雨',
            reading: 'おおあめ',
            speech: "おーあ'め",
            meanings: {
              en: 'Heavy rain',
              ja: 'たくさん降る雨',
              ko: '폭우',
              zh_Hant: '大雨',
            },
          },
          {
            written: '工事',
            reading: 'こうじ',
            speech: "こ'ーじ",
            meanings: {
              en: 'Roadwork',
              ja: '道路を直す作業',
              ko: '공사',
              zh_Hant: '施工',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'duration',
        mode: 'comprehension',
        line: 5,
        prompt: {
          en: 'About how long will the chosen route take?',
          ja: '客が選んだ道では、どのくらいかかりますか。',
          ko: '손님이 고른 길로는 얼마나 걸리나요?',
          zh_Hant: '乘客選的路線大約要多久？',
        },
        options: [
          {
            written: '1時間',
            reading: 'いちじかん',
            speech: "いちじ'かん",
            meanings: {
              en: 'An hour',
              ja: '60分',
              ko: '한 시간',
              zh_Hant: '一小時',
            },
          },
          {
            written: '13分',
            reading: 'じゅうさんぷん',
            speech: "じゅ'ーさんぷん",
            meanings: {
              en: 'Thirteen minutes',
              ja: '15分より2分短い',
              ko: '13분',
              zh_Hant: '十三分鐘',
            },
          },
          {
            written: '1時間半',
            reading: 'いちじかんはん',
            speech: "いちじかんは'ん",
            meanings: {
              en: 'An hour and a half',
              ja: '90分',
              ko: '한 시간 반',
              zh_Hant: '一個半小時',
            },
          },
          {
            written: '30分',
            reading: 'さんじゅっぷん',
            speech: "さんじゅ'っぷん",
            meanings: {
              en: 'Thirty minutes',
              ja: '1時間の半分',
              ko: '30분',
              zh_Hant: '三十分鐘',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'congestion',
        mode: 'paraphrase',
        line: 3,
        options: [
          {
            written: '普通の道でも間に合います。',
            reading: 'ふつうのみちでもまにあいます。',
            speech: "ふつーの みちで'も まにあいま'す。",
            meanings: {
              en: 'We’ll make it even on ordinary roads.',
              ja: '一般道でも遅れない',
              ko: '일반 도로로도 제시간에 가요.',
              zh_Hant: '走一般道路也來得及。',
            },
          },
          {
            written: '普通の道では遅れそうです。',
            reading: 'ふつうのみちではおくれそうです。',
            speech: "ふつーの みちで'わ おくれそ'ーです。",
            meanings: {
              en: 'We may be late on ordinary roads.',
              ja: '一般道だと時間が足りない',
              ko: '일반 도로로는 늦을 것 같아요.',
              zh_Hant: '走一般道路可能會遲到。',
            },
          },
          {
            written: 'この先は通行止めです。',
            reading: 'このさきはつうこうどめです。',
            speech: "このさきわ つーこーどめで'す。",
            meanings: {
              en: 'The road ahead is closed.',
              ja: '前の道は通れない',
              ko: '이 앞은 통행금지예요.',
              zh_Hant: '前方禁止通行。',
            },
          },
          {
            written: '道を間違えたかもしれません。',
            reading: 'みちをまちがえたかもしれません。',
            speech: "みちお まちが'えたかも しれませ'ん。",
            meanings: {
              en: 'I may have taken a wrong turn.',
              ja: '違う道に来たようだ',
              ko: '길을 잘못 든 것 같아요.',
              zh_Hant: '我可能走錯路了。',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'toll',
        mode: 'paraphrase',
        line: 7,
        options: [
          {
            written: '高速の料金は込みです。',
            reading: 'こうそくのりょうきんはこみです。',
            speech: "こーそくの りょ'ーきんわ こ'みです。",
            meanings: {
              en: 'The toll is included.',
              ja: '道路のお金は運賃に入っている',
              ko: '고속도로 요금은 포함이에요.',
              zh_Hant: '過路費已包含在內。',
            },
          },
          {
            written: '高速の料金も必要です。',
            reading: 'こうそくのりょうきんもひつようです。',
            speech: "こーそくの りょ'ーきんも ひつよーで'す。",
            meanings: {
              en: 'You also need to pay the toll.',
              ja: '道路のお金が追加される',
              ko: '고속도로 요금도 내야 해요.',
              zh_Hant: '還需要付過路費。',
            },
          },
          {
            written: '高速代はサービスします。',
            reading: 'こうそくだいはサービスします。',
            speech: "こーそくだいわ さ'ーびすします。",
            meanings: {
              en: 'I won’t charge you for the toll.',
              ja: '道路のお金は運転手が出す',
              ko: '통행료는 안 받을게요.',
              zh_Hant: '過路費不跟您收。',
            },
          },
          {
            written: '別の高速道路を使います。',
            reading: 'べつのこうそくどうろをつかいます。',
            speech: "べつの こーそくど'ーろお つかいま'す。",
            meanings: {
              en: 'I’ll take a different expressway.',
              ja: 'ほかの道を走る',
              ko: '다른 고속도로로 갈게요.',
              zh_Hant: '我會走另一條高速公路。',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'trunk',
        mode: 'quickResponse',
        line: 0,
        options: [
          {
            written: 'はい、窓を開けますね。',
            reading: 'はい、まどをあけますね。',
            speech: "は'い、ま'どお あけま'すね。",
            meanings: {
              en: 'Sure, I’ll open the window.',
              ja: '車に風を入れると言っている',
              ko: '네, 창문 열어 드릴게요.',
              zh_Hant: '好的，我幫您開窗。',
            },
          },
          {
            written: 'はい、お荷物を入れますね。',
            reading: 'はい、おにもつをいれますね。',
            speech: "は'い、おに'もつお いれま'すね。",
            meanings: {
              en: 'Sure, I’ll put your bags in.',
              ja: '荷物を積むと言っている',
              ko: '네, 짐 실어 드릴게요.',
              zh_Hant: '好的，我幫您放行李。',
            },
          },
          {
            written: 'すみません、ドリンクはありません。',
            reading: 'すみません、ドリンクはありません。',
            speech: "すみませ'ん、どり'んくわ ありませ'ん。",
            meanings: {
              en: 'Sorry, I have no drinks.',
              ja: '飲み物はないと言っている',
              ko: '죄송해요, 음료는 없어요.',
              zh_Hant: '不好意思，沒有飲料。',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'how-long',
        mode: 'quickResponse',
        line: 4,
        options: [
          {
            written: '20分ほどですね。',
            reading: 'にじゅっぷんほどですね。',
            speech: "にじゅ'っぷんほどですね。",
            meanings: {
              en: 'About twenty minutes.',
              ja: 'かかる時間を答えている',
              ko: '20분 정도요.',
              zh_Hant: '大約二十分鐘。',
            },
          },
          {
            written: '20年前ですね。',
            reading: 'にじゅうねんまえですね。',
            speech: "にじゅーねんま'えですね。",
            meanings: {
              en: 'That was twenty years ago.',
              ja: '昔のことを答えている',
              ko: '20년 전이네요.',
              zh_Hant: '是二十年前。',
            },
          },
          {
            written: '4人までですね。',
            reading: 'よにんまでですね。',
            speech: "よに'んまでですね。",
            meanings: {
              en: 'Up to four people.',
              ja: '乗れる人数を答えている',
              ko: '네 명까지예요.',
              zh_Hant: '最多四個人。',
            },
          },
        ],
        correctIndex: 0,
      },
    ],
  },
]
