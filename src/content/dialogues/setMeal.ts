import type { Dialogue } from '@/content/schema'

export const setMealDialogues: Dialogue[] = [
  {
    slug: 'set-meal-daily',
    scenario: 'setMeal',
    pace: 'easy',
    title: {
      en: 'Today’s special',
      ja: '今日の日替わり',
      ko: '오늘의 정식',
      zh_Hant: '今日特餐',
    },
    lines: [
      {
        speaker: 'customer',
        written: 'すみません、今日の日替わりは何ですか？',
        reading: 'すみません、きょうのひがわりはなんですか？',
        speech: "すみませ'ん、きょ'ーの ひがわりわ な'んですか？",
        meanings: {
          en: 'Excuse me, what’s today’s special?',
          ja: '今日だけの定食を聞いている',
          ko: '저기요, 오늘의 정식은 뭐예요?',
          zh_Hant: '請問，今天的每日特餐是什麼？',
        },
      },
      {
        speaker: 'staff',
        written: '焼き魚です。ご飯とみそ汁が付きます。',
        reading: 'やきざかなです。ごはんとみそしるがつきます。',
        speech: "やきざ'かなです。ご'はんと みそし'るが つきま'す。",
        meanings: {
          en: 'Grilled fish. It comes with rice and miso soup.',
          ja: '焼いた魚に、ご飯と汁がセットになる',
          ko: '생선구이예요. 밥과 된장국이 같이 나와요.',
          zh_Hant: '是烤魚，附白飯和味噌湯。',
        },
      },
      {
        speaker: 'customer',
        written: 'いくらですか？',
        reading: 'いくらですか？',
        speech: "い'くらですか？",
        meanings: {
          en: 'How much is it?',
          ja: '値段を聞いている',
          ko: '얼마예요?',
          zh_Hant: '多少錢？',
        },
      },
      {
        speaker: 'staff',
        written: '850円です。',
        reading: 'はっぴゃくごじゅうえんです。',
        speech: "はっぴゃく ごじゅーえんで'す。",
        meanings: {
          en: 'It’s 850 yen.',
          ja: '値段を答えている',
          ko: '850엔입니다.',
          zh_Hant: '850日圓。',
        },
      },
      {
        speaker: 'customer',
        written: 'じゃあ、それをお願いします。',
        reading: 'じゃあ、それをおねがいします。',
        speech: "じゃ'ー、それお おねがいしま'す。",
        meanings: {
          en: 'I’ll have that, then.',
          ja: '日替わりに決めた',
          ko: '그럼 그걸로 주세요.',
          zh_Hant: '那就給我這個。',
        },
      },
      {
        speaker: 'staff',
        written: 'ご飯の大盛りは無料ですが、どうしますか？',
        reading: 'ごはんのおおもりはむりょうですが、どうしますか？',
        speech: "ご'はんの おーもりわ むりょーで'すが、ど'ー しま'すか？",
        meanings: {
          en: 'A large rice is free. Would you like one?',
          ja: 'ただでご飯を増やせる',
          ko: '밥 곱빼기는 무료인데, 어떻게 하시겠어요?',
          zh_Hant: '白飯加大免費，您需要嗎？',
        },
      },
      {
        speaker: 'customer',
        written: 'いえ、少なめでお願いします。',
        reading: 'いえ、すくなめでおねがいします。',
        speech: "い'え、すくなめで おねがいしま'す。",
        meanings: {
          en: 'No, a small portion, please.',
          ja: 'ご飯は少しでいい',
          ko: '아니요, 조금만 주세요.',
          zh_Hant: '不用，請給我少一點。',
        },
      },
      {
        speaker: 'staff',
        written: 'はい、すぐお持ちします。',
        reading: 'はい、すぐおもちします。',
        speech: "は'い、す'ぐ おもちしま'す。",
        meanings: {
          en: 'Sure, I’ll bring it right out.',
          ja: 'もうすぐ料理を運ぶ',
          ko: '네, 금방 가져다드릴게요.',
          zh_Hant: '好的，馬上幫您送來。',
        },
      },
    ],
    questions: [
      {
        slug: 'special',
        mode: 'comprehension',
        line: 1,
        prompt: {
          en: 'What is today’s special?',
          ja: '今日の日替わりは何ですか。',
          ko: '오늘의 정식은 무엇인가요?',
          zh_Hant: '今天的特餐是什麼？',
        },
        options: [
          {
            written: '焼きそば',
            reading: 'やきそば',
            speech: 'やきそば',
            meanings: {
              en: 'Fried noodles',
              ja: 'ソースで炒めた麺',
              ko: '야키소바',
              zh_Hant: '日式炒麵',
            },
          },
          {
            written: '煮魚',
            reading: 'にざかな',
            speech: "にざ'かな",
            meanings: {
              en: 'Simmered fish',
              ja: 'しょうゆなどで煮た魚',
              ko: '생선조림',
              zh_Hant: '紅燒魚',
            },
          },
          {
            written: 'しょうが焼き',
            reading: 'しょうがやき',
            speech: 'しょーがやき',
            meanings: {
              en: 'Ginger pork',
              ja: 'しょうが味で焼いた豚肉',
              ko: '돼지고기 생강구이',
              zh_Hant: '薑燒豬肉',
            },
          },
          {
            written: '焼き魚',
            reading: 'やきざかな',
            speech: "やきざ'かな",
            meanings: {
              en: 'Grilled fish',
              ja: '火で焼いた魚',
              ko: '생선구이',
              zh_Hant: '烤魚',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'price',
        mode: 'comprehension',
        line: 3,
        prompt: {
          en: 'How much is the meal?',
          ja: '定食はいくらですか。',
          ko: '정식은 얼마인가요?',
          zh_Hant: '定食多少錢？',
        },
        options: [
          {
            written: '650円',
            reading: 'ろっぴゃくごじゅうえん',
            speech: 'ろっぴゃく ごじゅーえん',
            meanings: {
              en: '650 yen',
              ja: '700円より50円安い',
              ko: '650엔',
              zh_Hant: '650日圓',
            },
          },
          {
            written: '880円',
            reading: 'はっぴゃくはちじゅうえん',
            speech: 'はっぴゃく はちじゅーえん',
            meanings: {
              en: '880 yen',
              ja: '900円より20円安い',
              ko: '880엔',
              zh_Hant: '880日圓',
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
          {
            written: '850円',
            reading: 'はっぴゃくごじゅうえん',
            speech: 'はっぴゃく ごじゅーえん',
            meanings: {
              en: '850 yen',
              ja: '900円より50円安い',
              ko: '850엔',
              zh_Hant: '850日圓',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'rice',
        mode: 'comprehension',
        line: 6,
        prompt: {
          en: 'How much rice does the customer want?',
          ja: '客はご飯をどうしましたか。',
          ko: '손님은 밥 양을 어떻게 했나요?',
          zh_Hant: '客人要多少白飯？',
        },
        options: [
          {
            written: '大盛り',
            reading: 'おおもり',
            speech: 'おーもり',
            meanings: {
              en: 'A large portion',
              ja: '普通より多い量',
              ko: '곱빼기',
              zh_Hant: '加大',
            },
          },
          {
            written: '普通',
            reading: 'ふつう',
            speech: 'ふつー',
            meanings: {
              en: 'A regular portion',
              ja: 'いつもの量',
              ko: '보통',
              zh_Hant: '正常份量',
            },
          },
          {
            written: '少なめ',
            reading: 'すくなめ',
            speech: 'すくなめ',
            meanings: {
              en: 'A small portion',
              ja: '普通より少ない量',
              ko: '적게',
              zh_Hant: '少一點',
            },
          },
          {
            written: 'ご飯なし',
            reading: 'ごはんなし',
            speech: "ご'はん な'し",
            meanings: {
              en: 'No rice',
              ja: 'ご飯を付けない',
              ko: '밥 없이',
              zh_Hant: '不要白飯',
            },
          },
        ],
        correctIndex: 2,
      },
      {
        slug: 'large-rice',
        mode: 'paraphrase',
        line: 5,
        options: [
          {
            written: 'ご飯を増やすと高くなります。',
            reading: 'ごはんをふやすとたかくなります。',
            speech: "ご'はんお ふや'すと た'かく なりま'す。",
            meanings: {
              en: 'More rice costs extra.',
              ja: '多くするとお金がかかる',
              ko: '밥을 더 많이 하면 비싸져요.',
              zh_Hant: '白飯加量會比較貴。',
            },
          },
          {
            written: 'ご飯を増やしても同じ値段です。',
            reading: 'ごはんをふやしてもおなじねだんです。',
            speech: "ご'はんお ふや'しても おなじ ねだんで'す。",
            meanings: {
              en: 'More rice costs the same.',
              ja: '多くしてもお金はかからない',
              ko: '밥을 더 많이 해도 가격은 같아요.',
              zh_Hant: '白飯加量價格也一樣。',
            },
          },
          {
            written: 'ご飯を増やすのは無理です。',
            reading: 'ごはんをふやすのはむりです。',
            speech: "ご'はんお ふや'すのわ む'りです。",
            meanings: {
              en: 'We can’t give you more rice.',
              ja: '多くすることはできない',
              ko: '밥을 더 많이 드릴 수는 없어요.',
              zh_Hant: '白飯沒辦法加量。',
            },
          },
          {
            written: 'ご飯を減らすと安くなります。',
            reading: 'ごはんをへらすとやすくなります。',
            speech: "ご'はんお へらすと や'すく なりま'す。",
            meanings: {
              en: 'Less rice costs less.',
              ja: '少なくすると値段が下がる',
              ko: '밥을 줄이면 싸져요.',
              zh_Hant: '白飯減量會比較便宜。',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'coming',
        mode: 'paraphrase',
        line: 7,
        options: [
          {
            written: '今、持ってきます。',
            reading: 'いま、もってきます。',
            speech: "い'ま、も'って きま'す。",
            meanings: {
              en: 'I’ll bring it now.',
              ja: '店の人がもうすぐ運ぶ',
              ko: '지금 가져올게요.',
              zh_Hant: '我現在就拿來。',
            },
          },
          {
            written: 'ここで待っています。',
            reading: 'ここでまっています。',
            speech: "ここで ま'って いま'す。",
            meanings: {
              en: 'I’ll be waiting here.',
              ja: 'この場所から動かない',
              ko: '여기서 기다릴게요.',
              zh_Hant: '我在這裡等。',
            },
          },
          {
            written: '取りに来てください。',
            reading: 'とりにきてください。',
            speech: "と'りに き'て くださ'い。",
            meanings: {
              en: 'Please come and get it.',
              ja: '客に運んでほしい',
              ko: '가지러 와 주세요.',
              zh_Hant: '請過來拿。',
            },
          },
          {
            written: '持ち帰りにします。',
            reading: 'もちかえりにします。',
            speech: "もちかえりに しま'す。",
            meanings: {
              en: 'I’ll make it takeout.',
              ja: '店の外で食べる',
              ko: '포장으로 할게요.',
              zh_Hant: '我要外帶。',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'todays',
        mode: 'quickResponse',
        line: 0,
        options: [
          {
            written: '水曜日です。',
            reading: 'すいようびです。',
            speech: "すいよ'ーびです。",
            meanings: {
              en: 'It’s Wednesday.',
              ja: '曜日を答えている',
              ko: '수요일이에요.',
              zh_Hant: '是星期三。',
            },
          },
          {
            written: 'とんかつ定食です。',
            reading: 'とんかつていしょくです。',
            speech: "とんかつて'ーしょくです。",
            meanings: {
              en: 'The pork cutlet set.',
              ja: '料理の名前を答えている',
              ko: '돈가스 정식이에요.',
              zh_Hant: '是炸豬排定食。',
            },
          },
          {
            written: '晴れのち曇りです。',
            reading: 'はれのちくもりです。',
            speech: "はれ' のち くもり'です。",
            meanings: {
              en: 'Sunny, then cloudy.',
              ja: '天気を答えている',
              ko: '맑다가 흐려져요.',
              zh_Hant: '晴轉陰。',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'how-much',
        mode: 'quickResponse',
        line: 2,
        options: [
          {
            written: '9時からです。',
            reading: 'くじからです。',
            speech: "く'じからです。",
            meanings: {
              en: 'From nine o’clock.',
              ja: '始まる時刻を答えている',
              ko: '아홉 시부터예요.',
              zh_Hant: '九點開始。',
            },
          },
          {
            written: '900円です。',
            reading: 'きゅうひゃくえんです。',
            speech: "きゅ'ーひゃくえんです。",
            meanings: {
              en: 'It’s 900 yen.',
              ja: '値段を答えている',
              ko: '900엔입니다.',
              zh_Hant: '900日圓。',
            },
          },
          {
            written: '19歳です。',
            reading: 'じゅうきゅうさいです。',
            speech: "じゅ'ー きゅ'ーさいです。",
            meanings: {
              en: 'I’m nineteen.',
              ja: '年齢を答えている',
              ko: '열아홉 살이에요.',
              zh_Hant: '十九歲。',
            },
          },
        ],
        correctIndex: 1,
      },
    ],
  },
  {
    slug: 'set-meal-allergy',
    scenario: 'setMeal',
    pace: 'natural',
    title: {
      en: 'Asking about the menu',
      ja: 'メニューについて聞く',
      ko: '메뉴에 대해 물어보기',
      zh_Hant: '詢問菜單',
    },
    lines: [
      {
        speaker: 'staff',
        written: 'お待たせしました。ご注文をお伺いします。',
        reading: 'おまたせしました。ごちゅうもんをおうかがいします。',
        speech: "おまたせしま'した。ごちゅーもんお おうかがいしま'す。",
        meanings: {
          en: 'Sorry to keep you waiting. May I take your order?',
          ja: '何を頼むか聞いている',
          ko: '오래 기다리셨습니다. 주문 도와드리겠습니다.',
          zh_Hant: '讓您久等了，我來為您點餐。',
        },
      },
      {
        speaker: 'customer',
        written:
          '卵のアレルギーがあるんですけど、ハンバーグって卵入ってますか？',
        reading:
          'たまごのアレルギーがあるんですけど、ハンバーグってたまごはいってますか？',
        speech:
          "たま'ごの あれ'るぎーが あ'るんですけど、はんば'ーぐって たま'ご は'いってますか？",
        meanings: {
          en: 'I’m allergic to eggs. Is there egg in the hamburg steak?',
          ja: '卵が食べられないので、材料を聞いている',
          ko: '달걀 알레르기가 있는데, 함박스테이크에 달걀이 들어가나요?',
          zh_Hant: '我對蛋過敏，漢堡排裡有蛋嗎？',
        },
      },
      {
        speaker: 'staff',
        written:
          'はい、使っております。しょうが焼きか、さばのみそ煮でしたら大丈夫ですよ。',
        reading:
          'はい、つかっております。しょうがやきか、さばのみそにでしたらだいじょうぶですよ。',
        speech:
          "は'い、つかって おりま'す。しょーがやきか、さばの みそにで'したら だいじょ'ーぶですよ。",
        meanings: {
          en: 'Yes, there is. The ginger pork or the miso mackerel would be fine.',
          ja: 'ハンバーグには入っているが、ほかの2つには入っていない',
          ko: '네, 들어갑니다. 돼지고기 생강구이나 고등어 된장조림이라면 괜찮아요.',
          zh_Hant: '有的。薑燒豬肉或味噌鯖魚的話就沒問題喔。',
        },
      },
      {
        speaker: 'customer',
        written: '魚は昨日食べたので、しょうが焼きにします。',
        reading: 'さかなはきのうたべたので、しょうがやきにします。',
        speech: "さかなわ きのー た'べたので、しょーがやきに しま'す。",
        meanings: {
          en: 'I had fish yesterday, so I’ll have the ginger pork.',
          ja: '魚はやめて、肉の料理を選んでいる',
          ko: '생선은 어제 먹었으니까 생강구이로 할게요.',
          zh_Hant: '昨天吃過魚了，我點薑燒豬肉。',
        },
      },
      {
        speaker: 'staff',
        written: 'プラス100円で、みそ汁を豚汁に変更できますが。',
        reading: 'プラスひゃくえんで、みそしるをとんじるにへんこうできますが。',
        speech:
          "ぷ'らす ひゃくえんで、みそし'るお とんじるに へんこー できま'すが。",
        meanings: {
          en: 'For 100 yen more, you can swap the miso soup for pork soup.',
          ja: '100円足すと豚汁になる',
          ko: '100엔 추가하시면 된장국을 돼지고기 된장국으로 바꾸실 수 있는데요.',
          zh_Hant: '加100日圓可以把味噌湯換成豬肉味噌湯喔。',
        },
      },
      {
        speaker: 'customer',
        written: 'そのままで結構です。飲み物も付きますか？',
        reading: 'そのままでけっこうです。のみものもつきますか？',
        speech: "そのままで け'っこーです。のみ'ものも つきま'すか？",
        meanings: {
          en: 'It’s fine as it is. Does it come with a drink?',
          ja: '汁は変えず、飲み物があるか聞いている',
          ko: '그대로 주셔도 돼요. 음료도 나오나요?',
          zh_Hant: '不用換沒關係。也有附飲料嗎？',
        },
      },
      {
        speaker: 'staff',
        written: 'はい、コーヒーか紅茶が付きます。いつお持ちしましょうか？',
        reading: 'はい、コーヒーかこうちゃがつきます。いつおもちしましょうか？',
        speech:
          "は'い、こーひ'ーか こーちゃが つきま'す。い'つ おもちしましょ'ーか？",
        meanings: {
          en: 'Yes, coffee or tea. When shall I bring it?',
          ja: '飲み物を出すタイミングを聞いている',
          ko: '네, 커피나 홍차가 나옵니다. 언제 가져다드릴까요?',
          zh_Hant: '有，附咖啡或紅茶。要什麼時候幫您送上呢？',
        },
      },
      {
        speaker: 'customer',
        written: '紅茶を食後にお願いします。',
        reading: 'こうちゃをしょくごにおねがいします。',
        speech: "こーちゃお しょくごに おねがいしま'す。",
        meanings: {
          en: 'Tea after the meal, please.',
          ja: '食べ終わってから紅茶がほしい',
          ko: '홍차로, 식사 후에 부탁드려요.',
          zh_Hant: '紅茶，麻煩餐後上。',
        },
      },
      {
        speaker: 'staff',
        written:
          'かしこまりました。ご飯のおかわりは自由ですので、お声がけください。',
        reading:
          'かしこまりました。ごはんのおかわりはじゆうですので、おこえがけください。',
        speech:
          "かしこまりま'した。ご'はんの おか'わりわ じゆ'ーですので、おこえがけ くださ'い。",
        meanings: {
          en: 'Certainly. Rice refills are free, so just let us know.',
          ja: '言えば、ご飯を何杯でももらえる',
          ko: '알겠습니다. 밥은 무료로 리필되니 말씀해 주세요.',
          zh_Hant: '好的。白飯可以免費續，需要時請跟我們說。',
        },
      },
    ],
    questions: [
      {
        slug: 'allergy',
        mode: 'comprehension',
        line: 1,
        prompt: {
          en: 'What is the customer allergic to?',
          ja: '客は何のアレルギーがありますか。',
          ko: '손님은 무슨 알레르기가 있나요?',
          zh_Hant: '客人對什麼過敏？',
        },
        options: [
          {
            written: '魚',
            reading: 'さかな',
            speech: 'さかな',
            meanings: {
              en: 'Fish',
              ja: '水の中を泳ぐ生き物',
              ko: '생선',
              zh_Hant: '魚',
            },
          },
          {
            written: '卵',
            reading: 'たまご',
            speech: "たま'ご",
            meanings: {
              en: 'Eggs',
              ja: 'にわとりが産むもの',
              ko: '달걀',
              zh_Hant: '蛋',
            },
          },
          {
            written: '玉ねぎ',
            reading: 'たまねぎ',
            speech: "たまね'ぎ",
            meanings: {
              en: 'Onions',
              ja: '切ると涙が出る丸い野菜',
              ko: '양파',
              zh_Hant: '洋蔥',
            },
          },
          {
            written: 'そば',
            reading: 'そば',
            speech: "そ'ば",
            meanings: {
              en: 'Buckwheat',
              ja: '灰色の麺の材料',
              ko: '메밀',
              zh_Hant: '蕎麥',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'main-dish',
        mode: 'comprehension',
        line: 3,
        prompt: {
          en: 'Which dish does the customer choose?',
          ja: '客はどの料理を選びましたか。',
          ko: '손님은 어떤 요리를 골랐나요?',
          zh_Hant: '客人選了哪一道菜？',
        },
        options: [
          {
            written: 'ハンバーグ',
            reading: 'ハンバーグ',
            speech: "はんば'ーぐ",
            meanings: {
              en: 'Hamburg steak',
              ja: 'ひき肉を丸めて焼いた料理',
              ko: '함박스테이크',
              zh_Hant: '漢堡排',
            },
          },
          {
            written: 'しょうが焼き',
            reading: 'しょうがやき',
            speech: 'しょーがやき',
            meanings: {
              en: 'Ginger pork',
              ja: 'しょうが味で焼いた豚肉',
              ko: '돼지고기 생강구이',
              zh_Hant: '薑燒豬肉',
            },
          },
          {
            written: 'さばのみそ煮',
            reading: 'さばのみそに',
            speech: 'さばの みそに',
            meanings: {
              en: 'Miso mackerel',
              ja: 'みそ味で煮た青魚',
              ko: '고등어 된장조림',
              zh_Hant: '味噌鯖魚',
            },
          },
          {
            written: 'さばの塩焼き',
            reading: 'さばのしおやき',
            speech: 'さばの しおやき',
            meanings: {
              en: 'Salt-grilled mackerel',
              ja: '塩をふって焼いた青魚',
              ko: '고등어 소금구이',
              zh_Hant: '鹽烤鯖魚',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'drink',
        mode: 'comprehension',
        line: 7,
        prompt: {
          en: 'Which drink does the customer want, and when?',
          ja: '客は何をいつ飲みますか。',
          ko: '손님은 무엇을 언제 마시나요?',
          zh_Hant: '客人要什麼飲料？什麼時候上？',
        },
        options: [
          {
            written: '食後に紅茶',
            reading: 'しょくごにこうちゃ',
            speech: 'しょくごに こーちゃ',
            meanings: {
              en: 'Tea after the meal',
              ja: '食べたあとで紅茶を飲む',
              ko: '식후에 홍차',
              zh_Hant: '餐後上紅茶',
            },
          },
          {
            written: '食前に紅茶',
            reading: 'しょくぜんにこうちゃ',
            speech: 'しょくぜんに こーちゃ',
            meanings: {
              en: 'Tea before the meal',
              ja: '食べる前に紅茶を飲む',
              ko: '식전에 홍차',
              zh_Hant: '餐前上紅茶',
            },
          },
          {
            written: '食後にコーヒー',
            reading: 'しょくごにコーヒー',
            speech: "しょくごに こーひ'ー",
            meanings: {
              en: 'Coffee after the meal',
              ja: '食べたあとでコーヒーを飲む',
              ko: '식후에 커피',
              zh_Hant: '餐後上咖啡',
            },
          },
          {
            written: '食前にコーヒー',
            reading: 'しょくぜんにコーヒー',
            speech: "しょくぜんに こーひ'ー",
            meanings: {
              en: 'Coffee before the meal',
              ja: '食べる前にコーヒーを飲む',
              ko: '식전에 커피',
              zh_Hant: '餐前上咖啡',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'soup',
        mode: 'paraphrase',
        line: 4,
        options: [
          {
            written: '豚汁にすると、100円安いです。',
            reading: 'とんじるにすると、ひゃくえんやすいです。',
            speech: "とんじるに すると、ひゃくえん やす'いです。",
            meanings: {
              en: 'Pork soup is 100 yen cheaper.',
              ja: '豚汁なら値段が下がる',
              ko: '돼지고기 된장국으로 하면 100엔 싸요.',
              zh_Hant: '換成豬肉味噌湯便宜100日圓。',
            },
          },
          {
            written: '100円足すと、豚汁になります。',
            reading: 'ひゃくえんたすと、とんじるになります。',
            speech: "ひゃくえん たすと、とんじるに なりま'す。",
            meanings: {
              en: 'Add 100 yen and you get pork soup instead.',
              ja: '豚汁にすると100円高い',
              ko: '100엔을 더 내면 돼지고기 된장국이 돼요.',
              zh_Hant: '多付100日圓就能換成豬肉味噌湯。',
            },
          },
          {
            written: '100円で、汁が2つ付きます。',
            reading: 'ひゃくえんで、しるがふたつつきます。',
            speech: "ひゃくえんで、し'るが ふたつ つきま'す。",
            meanings: {
              en: 'For 100 yen you get two soups.',
              ja: 'みそ汁も豚汁も出る',
              ko: '100엔이면 국이 두 개 나와요.',
              zh_Hant: '100日圓就附兩碗湯。',
            },
          },
          {
            written: '豚汁には、ただで変えられます。',
            reading: 'とんじるには、ただでかえられます。',
            speech: "とんじるに'わ、た'だで かえられま'す。",
            meanings: {
              en: 'You can switch to pork soup for free.',
              ja: '豚汁にしても値段は同じ',
              ko: '돼지고기 된장국으로는 공짜로 바꿀 수 있어요.',
              zh_Hant: '可以免費換成豬肉味噌湯。',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'refills',
        mode: 'paraphrase',
        line: 8,
        options: [
          {
            written: 'ご飯は1杯だけです。',
            reading: 'ごはんはいっぱいだけです。',
            speech: "ご'はんわ い'っぱいだけです。",
            meanings: {
              en: 'There is only one bowl of rice.',
              ja: 'おかわりはできない',
              ko: '밥은 한 공기뿐이에요.',
              zh_Hant: '白飯只有一碗。',
            },
          },
          {
            written: 'ご飯はパンに替えられます。',
            reading: 'ごはんはパンにかえられます。',
            speech: "ご'はんわ ぱ'んに かえられま'す。",
            meanings: {
              en: 'You can have bread instead of rice.',
              ja: 'パンも選べる',
              ko: '밥은 빵으로 바꿀 수 있어요.',
              zh_Hant: '白飯可以換成麵包。',
            },
          },
          {
            written: 'ご飯は何杯でも頼めます。',
            reading: 'ごはんはなんばいでもたのめます。',
            speech: "ご'はんわ な'んばいでも たのめま'す。",
            meanings: {
              en: 'You can ask for as much rice as you like.',
              ja: '好きなだけご飯をもらえる',
              ko: '밥은 몇 공기든 더 달라고 할 수 있어요.',
              zh_Hant: '白飯要續幾碗都可以。',
            },
          },
          {
            written: 'ご飯は自分でよそってください。',
            reading: 'ごはんはじぶんでよそってください。',
            speech: "ご'はんわ じぶんで よそ'って くださ'い。",
            meanings: {
              en: 'Please serve your own rice.',
              ja: '客がご飯を茶わんに入れる',
              ko: '밥은 직접 퍼서 드세요.',
              zh_Hant: '白飯請自己盛。',
            },
          },
        ],
        correctIndex: 2,
      },
      {
        slug: 'take-order',
        mode: 'quickResponse',
        line: 0,
        options: [
          {
            written: '明日の3時に伺います。',
            reading: 'あしたのさんじにうかがいます。',
            speech: "あした'の さ'んじに うかがいま'す。",
            meanings: {
              en: 'I’ll visit at three tomorrow.',
              ja: '訪ねる時間を伝えている',
              ko: '내일 세 시에 찾아뵐게요.',
              zh_Hant: '我明天三點過去拜訪。',
            },
          },
          {
            written: '住所は東京です。',
            reading: 'じゅうしょはとうきょうです。',
            speech: "じゅ'ーしょわ とーきょーで'す。",
            meanings: {
              en: 'My address is in Tokyo.',
              ja: '住んでいる所を答えている',
              ko: '주소는 도쿄예요.',
              zh_Hant: '我的地址在東京。',
            },
          },
          {
            written: '天ぷら定食をください。',
            reading: 'てんぷらていしょくをください。',
            speech: "てんぷらて'ーしょくお くださ'い。",
            meanings: {
              en: 'The tempura set, please.',
              ja: '料理を頼んでいる',
              ko: '튀김 정식 주세요.',
              zh_Hant: '請給我天婦羅定食。',
            },
          },
        ],
        correctIndex: 2,
      },
      {
        slug: 'when',
        mode: 'quickResponse',
        line: 6,
        options: [
          {
            written: '料理と一緒にお願いします。',
            reading: 'りょうりといっしょにおねがいします。',
            speech: "りょ'ーりと いっしょに おねがいしま'す。",
            meanings: {
              en: 'With the meal, please.',
              ja: '食事と同時に出してほしい',
              ko: '음식과 같이 주세요.',
              zh_Hant: '麻煩跟餐點一起上。',
            },
          },
          {
            written: '30分も待ちました。',
            reading: 'さんじゅっぷんもまちました。',
            speech: "さんじゅ'っぷんも まちま'した。",
            meanings: {
              en: 'I waited a whole half hour.',
              ja: '長く待ったと言っている',
              ko: '30분이나 기다렸어요.',
              zh_Hant: '我等了三十分鐘。',
            },
          },
          {
            written: '荷物は自分で持ちます。',
            reading: 'にもつはじぶんでもちます。',
            speech: "に'もつわ じぶんで もちま'す。",
            meanings: {
              en: 'I’ll carry my bags myself.',
              ja: 'かばんを運ぶ手伝いを断っている',
              ko: '짐은 제가 들게요.',
              zh_Hant: '行李我自己拿。',
            },
          },
        ],
        correctIndex: 0,
      },
    ],
  },
]
