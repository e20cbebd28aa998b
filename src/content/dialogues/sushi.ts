import type { Dialogue } from '@/content/schema'

export const sushiDialogues: Dialogue[] = [
  {
    slug: 'sushi-counter',
    scenario: 'sushi',
    pace: 'easy',
    title: {
      en: 'At the counter',
      ja: 'カウンターの席で',
      ko: '카운터석에서',
      zh_Hant: '坐在吧檯',
    },
    lines: [
      {
        speaker: 'staff',
        written: 'いらっしゃい。何を握りましょうか？',
        reading: 'いらっしゃい。なにをにぎりましょうか？',
        speech: "いらっしゃ'い。な'にお にぎりましょ'ーか？",
        meanings: {
          en: 'Welcome. What can I make for you?',
          ja: 'どのすしがいいか聞いている',
          ko: '어서 오세요. 어떤 초밥으로 드릴까요?',
          zh_Hant: '歡迎光臨，要幫您捏點什麼？',
        },
      },
      {
        speaker: 'customer',
        written: 'まぐろとサーモンをください。',
        reading: 'まぐろとサーモンをください。',
        speech: "まぐろと さ'ーもんお くださ'い。",
        meanings: {
          en: 'Tuna and salmon, please.',
          ja: '2種類のすしを頼んでいる',
          ko: '참치하고 연어 주세요.',
          zh_Hant: '請給我鮪魚和鮭魚。',
        },
      },
      {
        speaker: 'staff',
        written: 'はい。わさびは大丈夫ですか？',
        reading: 'はい。わさびはだいじょうぶですか？',
        speech: "は'い。わ'さびわ だいじょ'ーぶですか？",
        meanings: {
          en: 'Sure. Are you OK with wasabi?',
          ja: 'わさびを入れてもいいか聞いている',
          ko: '네. 고추냉이는 괜찮으세요?',
          zh_Hant: '好的。可以加山葵嗎？',
        },
      },
      {
        speaker: 'customer',
        written: '辛いのは苦手なので、抜いてください。',
        reading: 'からいのはにがてなので、ぬいてください。',
        speech: "から'いのわ にがてな'ので、ぬいてくださ'い。",
        meanings: {
          en: 'I’m not good with spicy food, so please leave it out.',
          ja: '辛いものが好きではないから、入れないでほしい',
          ko: '매운 걸 잘 못 먹으니까 빼 주세요.',
          zh_Hant: '我不太能吃辣，請不要加。',
        },
      },
      {
        speaker: 'staff',
        written: 'わかりました。今日は、ほたてがおすすめですよ。',
        reading: 'わかりました。きょうは、ほたてがおすすめですよ。',
        speech: "わかりま'した。きょ'ーわ、ほたてが おすすめで'すよ。",
        meanings: {
          en: 'Got it. I recommend the scallop today.',
          ja: '今日はほたてを食べてほしい',
          ko: '알겠습니다. 오늘은 가리비를 추천해요.',
          zh_Hant: '了解。今天推薦干貝喔。',
        },
      },
      {
        speaker: 'customer',
        written: 'じゃあ、それもお願いします。',
        reading: 'じゃあ、それもおねがいします。',
        speech: "じゃ'ー、それも おねがいしま'す。",
        meanings: {
          en: 'I’ll have that too, then.',
          ja: 'すすめられたものも頼む',
          ko: '그럼 그것도 주세요.',
          zh_Hant: '那個也來一份。',
        },
      },
      {
        speaker: 'staff',
        written: 'はい。お茶のおかわりはいかがですか？',
        reading: 'はい。おちゃのおかわりはいかがですか？',
        speech: "は'い。おちゃの おか'わりわ いか'がですか？",
        meanings: {
          en: 'Sure. Would you like some more tea?',
          ja: 'お茶をもう1杯すすめている',
          ko: '네. 차 좀 더 드릴까요?',
          zh_Hant: '好的。要再來一杯茶嗎？',
        },
      },
      {
        speaker: 'customer',
        written: 'お茶はいいです。お水をください。',
        reading: 'おちゃはいいです。おみずをください。',
        speech: "おちゃわ い'ーです。おみずお くださ'い。",
        meanings: {
          en: 'No more tea, thanks. Some water, please.',
          ja: 'お茶は断って、水を頼んでいる',
          ko: '차는 괜찮아요. 물 주세요.',
          zh_Hant: '茶不用了，請給我水。',
        },
      },
    ],
    questions: [
      {
        slug: 'first-order',
        mode: 'comprehension',
        line: 1,
        prompt: {
          en: 'What does the customer order first?',
          ja: '客は最初に何を頼みましたか。',
          ko: '손님은 처음에 무엇을 주문했나요?',
          zh_Hant: '客人一開始點了什麼？',
        },
        options: [
          {
            written: 'まぐろとほたて',
            reading: 'まぐろとほたて',
            speech: 'まぐろと ほたて',
            meanings: {
              en: 'Tuna and scallop',
              ja: '赤い魚と白い貝',
              ko: '참치와 가리비',
              zh_Hant: '鮪魚和干貝',
            },
          },
          {
            written: 'まぐろとサーモン',
            reading: 'まぐろとサーモン',
            speech: "まぐろと さ'ーもん",
            meanings: {
              en: 'Tuna and salmon',
              ja: '赤い魚とオレンジ色の魚',
              ko: '참치와 연어',
              zh_Hant: '鮪魚和鮭魚',
            },
          },
          {
            written: 'いくらとサーモン',
            reading: 'いくらとサーモン',
            speech: "いくらと さ'ーもん",
            meanings: {
              en: 'Salmon roe and salmon',
              ja: 'さけの卵とさけの身',
              ko: '연어알과 연어',
              zh_Hant: '鮭魚卵和鮭魚',
            },
          },
          {
            written: 'いくらとほたて',
            reading: 'いくらとほたて',
            speech: 'いくらと ほたて',
            meanings: {
              en: 'Salmon roe and scallop',
              ja: 'さけの卵と白い貝',
              ko: '연어알과 가리비',
              zh_Hant: '鮭魚卵和干貝',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'recommended',
        mode: 'comprehension',
        line: 4,
        prompt: {
          en: 'What does the chef recommend?',
          ja: '店の人のおすすめは何ですか。',
          ko: '요리사가 추천한 것은 무엇인가요?',
          zh_Hant: '師傅推薦什麼？',
        },
        options: [
          {
            written: 'まぐろ',
            reading: 'まぐろ',
            speech: 'まぐろ',
            meanings: {
              en: 'Tuna',
              ja: '身が赤い大きな魚',
              ko: '참치',
              zh_Hant: '鮪魚',
            },
          },
          {
            written: 'ほたて',
            reading: 'ほたて',
            speech: 'ほたて',
            meanings: {
              en: 'Scallop',
              ja: '白くて甘い貝',
              ko: '가리비',
              zh_Hant: '干貝',
            },
          },
          {
            written: 'サーモン',
            reading: 'サーモン',
            speech: "さ'ーもん",
            meanings: {
              en: 'Salmon',
              ja: '生で食べるさけ',
              ko: '연어',
              zh_Hant: '鮭魚',
            },
          },
          {
            written: 'たこ',
            reading: 'たこ',
            speech: "た'こ",
            meanings: {
              en: 'Octopus',
              ja: '足が8本ある海の生き物',
              ko: '문어',
              zh_Hant: '章魚',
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
          en: 'What does the customer ask for at the end?',
          ja: '客は最後に何を頼みましたか。',
          ko: '손님은 마지막에 무엇을 달라고 했나요?',
          zh_Hant: '客人最後要了什麼？',
        },
        options: [
          {
            written: 'お茶',
            reading: 'おちゃ',
            speech: 'おちゃ',
            meanings: { en: 'Tea', ja: '温かい緑茶', ko: '차', zh_Hant: '茶' },
          },
          {
            written: 'お酒',
            reading: 'おさけ',
            speech: 'おさけ',
            meanings: {
              en: 'Sake',
              ja: 'アルコールの飲み物',
              ko: '술',
              zh_Hant: '酒',
            },
          },
          {
            written: 'お水',
            reading: 'おみず',
            speech: 'おみず',
            meanings: { en: 'Water', ja: 'お冷や', ko: '물', zh_Hant: '開水' },
          },
          {
            written: 'おみそ汁',
            reading: 'おみそしる',
            speech: "おみそ'しる",
            meanings: {
              en: 'Miso soup',
              ja: 'みそ味のスープ',
              ko: '된장국',
              zh_Hant: '味噌湯',
            },
          },
        ],
        correctIndex: 2,
      },
      {
        slug: 'spicy',
        mode: 'paraphrase',
        line: 3,
        options: [
          {
            written: '辛くしないでください。',
            reading: 'からくしないでください。',
            speech: "から'く しな'いで くださ'い。",
            meanings: {
              en: 'Please don’t make it spicy.',
              ja: '辛いものは入れないでほしい',
              ko: '맵지 않게 해 주세요.',
              zh_Hant: '請不要做成辣的。',
            },
          },
          {
            written: 'もっと辛くしてください。',
            reading: 'もっとからくしてください。',
            speech: "も'っと から'く して くださ'い。",
            meanings: {
              en: 'Please make it spicier.',
              ja: '辛いものを増やしてほしい',
              ko: '더 맵게 해 주세요.',
              zh_Hant: '請做辣一點。',
            },
          },
          {
            written: '苦いので、替えてください。',
            reading: 'にがいので、かえてください。',
            speech: "にが'いので、かえてくださ'い。",
            meanings: {
              en: 'It’s bitter, so please replace it.',
              ja: '味が悪いから別のものがほしい',
              ko: '써서 그런데 바꿔 주세요.',
              zh_Hant: '這個很苦，請幫我換。',
            },
          },
          {
            written: '汚いので、拭いてください。',
            reading: 'きたないので、ふいてください。',
            speech: "きたな'いので、ふいてくださ'い。",
            meanings: {
              en: 'It’s dirty, so please wipe it.',
              ja: 'きれいにしてほしい',
              ko: '더러우니까 닦아 주세요.',
              zh_Hant: '這裡很髒，請擦一下。',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'no-tea',
        mode: 'paraphrase',
        line: 7,
        options: [
          {
            written: '水より、お茶がいいです。',
            reading: 'みずより、おちゃがいいです。',
            speech: "みずよ'り、おちゃが い'ーです。",
            meanings: {
              en: 'I’d prefer tea to water.',
              ja: '飲みたいのはお茶のほう',
              ko: '물보다 차가 좋아요.',
              zh_Hant: '比起水，我比較想要茶。',
            },
          },
          {
            written: 'お茶も水も両方ほしいです。',
            reading: 'おちゃもみずもりょうほうほしいです。',
            speech: "おちゃも みずも りょーほー ほし'ーです。",
            meanings: {
              en: 'I’d like both tea and water.',
              ja: '両方飲みたい',
              ko: '차도 물도 마시고 싶어요.',
              zh_Hant: '茶和水我都要。',
            },
          },
          {
            written: 'お茶も水もいりません。',
            reading: 'おちゃもみずもいりません。',
            speech: "おちゃも みずも いりませ'ん。",
            meanings: {
              en: 'I don’t need tea or water.',
              ja: 'どちらも飲まない',
              ko: '차도 물도 필요 없어요.',
              zh_Hant: '茶和水都不用。',
            },
          },
          {
            written: 'お茶ではなく、水がほしいです。',
            reading: 'おちゃではなく、みずがほしいです。',
            speech: "おちゃで'わ な'く、みずが ほし'ーです。",
            meanings: {
              en: 'I’d like water, not tea.',
              ja: '飲みたいのは水だけ',
              ko: '차 말고 물을 마시고 싶어요.',
              zh_Hant: '我不要茶，想要水。',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'order',
        mode: 'quickResponse',
        line: 0,
        options: [
          {
            written: 'えびをお願いします。',
            reading: 'えびをおねがいします。',
            speech: "えびお おねがいしま'す。",
            meanings: {
              en: 'Shrimp, please.',
              ja: 'すしを注文している',
              ko: '새우 주세요.',
              zh_Hant: '請給我蝦子。',
            },
          },
          {
            written: '右に曲がってください。',
            reading: 'みぎにまがってください。',
            speech: "みぎに まがってくださ'い。",
            meanings: {
              en: 'Please turn right.',
              ja: '道を教えている',
              ko: '오른쪽으로 도세요.',
              zh_Hant: '請右轉。',
            },
          },
          {
            written: 'にぎやかですね。',
            reading: 'にぎやかですね。',
            speech: "にぎ'やかですね。",
            meanings: {
              en: 'It’s lively, isn’t it?',
              ja: '人が多くて元気な様子だ',
              ko: '북적북적하네요.',
              zh_Hant: '真熱鬧呢。',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'wasabi',
        mode: 'quickResponse',
        line: 2,
        options: [
          {
            written: '少なめにしてください。',
            reading: 'すくなめにしてください。',
            speech: "すくなめに してくださ'い。",
            meanings: {
              en: 'Just a little, please.',
              ja: 'わさびは少しでいい',
              ko: '조금만 넣어 주세요.',
              zh_Hant: '請放少一點。',
            },
          },
          {
            written: 'けがはありません。',
            reading: 'けがはありません。',
            speech: "けが'わ ありませ'ん。",
            meanings: {
              en: 'I’m not hurt.',
              ja: '体は無事だ',
              ko: '다친 데는 없어요.',
              zh_Hant: '我沒有受傷。',
            },
          },
          {
            written: '時間はまだたくさんあります。',
            reading: 'じかんはまだたくさんあります。',
            speech: "じかんわ ま'だ たくさん ありま'す。",
            meanings: {
              en: 'I still have plenty of time.',
              ja: '急いでいない',
              ko: '시간은 아직 많아요.',
              zh_Hant: '時間還很多。',
            },
          },
        ],
        correctIndex: 0,
      },
    ],
  },
  {
    slug: 'sushi-conveyor',
    scenario: 'sushi',
    pace: 'natural',
    title: {
      en: 'Conveyor-belt sushi',
      ja: '回転ずしの店で',
      ko: '회전초밥집에서',
      zh_Hant: '在迴轉壽司店',
    },
    lines: [
      {
        speaker: 'customer',
        written: 'すみません、予約してないんですけど、3人入れますか？',
        reading: 'すみません、よやくしてないんですけど、さんにんはいれますか？',
        speech:
          "すみませ'ん、よやくしてな'いんですけど、さんに'ん はいれま'すか？",
        meanings: {
          en: 'Excuse me, we haven’t booked. Do you have room for three?',
          ja: '予約なしで3人の席があるか聞いている',
          ko: '저기요, 예약은 안 했는데 세 명 자리 있나요?',
          zh_Hant: '不好意思，我們沒有訂位，三個人有位子嗎？',
        },
      },
      {
        speaker: 'staff',
        written: 'テーブルですと40分待ちですが、カウンターなら10分ほどです。',
        reading:
          'テーブルですとよんじゅっぷんまちですが、カウンターならじゅっぷんほどです。',
        speech:
          "てーぶるで'すと よんじゅっぷんまちで'すが、かうんたーな'ら じゅ'っぷんほどです。",
        meanings: {
          en: 'It’s a 40-minute wait for a table, but about ten for the counter.',
          ja: 'テーブルは40分、カウンターは10分くらい待つ',
          ko: '테이블석은 40분 기다리셔야 하는데, 카운터석은 10분 정도예요.',
          zh_Hant: '一般桌位要等四十分鐘，吧檯的話大約十分鐘。',
        },
      },
      {
        speaker: 'customer',
        written: 'じゃあ、早いほうでお願いします。',
        reading: 'じゃあ、はやいほうでおねがいします。',
        speech: "じゃ'ー、はや'い ほ'ーで おねがいしま'す。",
        meanings: {
          en: 'We’ll take the quicker one, then.',
          ja: 'あまり待たない席を選んでいる',
          ko: '그럼 빠른 쪽으로 부탁드려요.',
          zh_Hant: '那就比較快的那個，麻煩了。',
        },
      },
      {
        speaker: 'staff',
        written:
          'では、こちらの番号札を持ってお待ちください。当店は初めてですか？',
        reading:
          'では、こちらのばんごうふだをもっておまちください。とうてんははじめてですか？',
        speech:
          "で'わ、こちらの ばんご'ーふだお も'って おまちくださ'い。と'ーてんわ はじ'めてですか？",
        meanings: {
          en: 'Please wait with this number ticket. Is it your first time with us?',
          ja: '札を渡して、前に来たことがあるか聞いている',
          ko: '그럼 이 번호표를 가지고 기다려 주세요. 저희 가게는 처음이세요?',
          zh_Hant: '那請拿著這張號碼牌稍候。第一次來本店嗎？',
        },
      },
      {
        speaker: 'customer',
        written: 'はい。注文は、紙に書くんですか？',
        reading: 'はい。ちゅうもんは、かみにかくんですか？',
        speech: "は'い。ちゅーもんわ、かみ'に か'くんですか？",
        meanings: {
          en: 'Yes. Do we write our orders on paper?',
          ja: '頼み方を聞いている',
          ko: '네. 주문은 종이에 적는 건가요?',
          zh_Hant: '對。點餐是寫在紙上嗎？',
        },
      },
      {
        speaker: 'staff',
        written: 'いえ、お席のタッチパネルからお願いします。',
        reading: 'いえ、おせきのタッチパネルからおねがいします。',
        speech: "い'え、おせ'きの たっちぱ'ねるから おねがいしま'す。",
        meanings: {
          en: 'No, please use the touch screen at your seat.',
          ja: '席にある画面で注文する',
          ko: '아니요, 자리에 있는 터치스크린으로 해 주세요.',
          zh_Hant: '不是，請用座位上的觸控螢幕。',
        },
      },
      {
        speaker: 'customer',
        written: '値段は、どれも同じですか？',
        reading: 'ねだんは、どれもおなじですか？',
        speech: "ねだんわ、ど'れも おなじで'すか？",
        meanings: {
          en: 'Is everything the same price?',
          ja: '全部同じ金額か聞いている',
          ko: '가격은 다 똑같나요?',
          zh_Hant: '價格都一樣嗎？',
        },
      },
      {
        speaker: 'staff',
        written: 'お皿の色によって違います。白が150円、赤が300円です。',
        reading:
          'おさらのいろによってちがいます。しろがひゃくごじゅうえん、あかがさんびゃくえんです。',
        speech:
          "おさらの いろ'に よって ちがいま'す。し'ろが ひゃくごじゅーえん、あ'かが さんびゃくえんで'す。",
        meanings: {
          en: 'It depends on the color of the plate. White is 150 yen and red is 300.',
          ja: '皿の色で値段が決まり、赤は白の2倍だ',
          ko: '접시 색깔에 따라 달라요. 흰색은 150엔, 빨간색은 300엔이에요.',
          zh_Hant: '依盤子的顏色而不同。白色150日圓，紅色300日圓。',
        },
      },
      {
        speaker: 'staff',
        written: '一度取ったお皿は、レーンに戻さないようお願いします。',
        reading: 'いちどとったおさらは、レーンにもどさないようおねがいします。',
        speech:
          "いちど と'った おさらわ、れ'ーんに もどさ'ないよー おねがいしま'す。",
        meanings: {
          en: 'Once you take a plate, please don’t put it back on the belt.',
          ja: '取った皿を返してはいけない',
          ko: '한번 집으신 접시는 레일에 다시 올리지 말아 주세요.',
          zh_Hant: '拿下來的盤子，請不要放回輸送帶上。',
        },
      },
      {
        speaker: 'customer',
        written: 'はい、気をつけます。',
        reading: 'はい、きをつけます。',
        speech: "は'い、きお つけま'す。",
        meanings: {
          en: 'OK, we’ll be careful.',
          ja: '注意すると答えている',
          ko: '네, 주의할게요.',
          zh_Hant: '好，我們會注意。',
        },
      },
    ],
    questions: [
      {
        slug: 'wait',
        mode: 'comprehension',
        line: 1,
        prompt: {
          en: 'About how long will the customers wait?',
          ja: '客はどのくらい待ちますか。',
          ko: '손님은 얼마나 기다리게 되나요?',
          zh_Hant: '客人大約要等多久？',
        },
        options: [
          {
            written: '40分',
            reading: 'よんじゅっぷん',
            speech: "よんじゅ'っぷん",
            meanings: {
              en: 'Forty minutes',
              ja: '1時間の3分の2',
              ko: '40분',
              zh_Hant: '四十分鐘',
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
          {
            written: '14分',
            reading: 'じゅうよんぷん',
            speech: "じゅ'ー よ'んぷん",
            meanings: {
              en: 'Fourteen minutes',
              ja: '15分より少し短い',
              ko: '14분',
              zh_Hant: '十四分鐘',
            },
          },
          {
            written: '10分',
            reading: 'じゅっぷん',
            speech: "じゅ'っぷん",
            meanings: {
              en: 'Ten minutes',
              ja: '1時間の6分の1',
              ko: '10분',
              zh_Hant: '十分鐘',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'ordering',
        mode: 'comprehension',
        line: 5,
        prompt: {
          en: 'How do you order here?',
          ja: 'この店ではどうやって注文しますか。',
          ko: '이 가게에서는 어떻게 주문하나요?',
          zh_Hant: '這家店要怎麼點餐？',
        },
        options: [
          {
            written: '紙に書いて渡す',
            reading: 'かみにかいてわたす',
            speech: "かみ'に か'いて わたす",
            meanings: {
              en: 'Write it down and hand it over',
              ja: '注文用紙を使う',
              ko: '종이에 적어서 건넨다',
              zh_Hant: '寫在紙上交給店員',
            },
          },
          {
            written: '店員を呼ぶ',
            reading: 'てんいんをよぶ',
            speech: 'てんいんお よぶ',
            meanings: {
              en: 'Call a server',
              ja: '店の人に直接言う',
              ko: '점원을 부른다',
              zh_Hant: '叫店員來',
            },
          },
          {
            written: '入り口で食券を買う',
            reading: 'いりぐちでしょっけんをかう',
            speech: 'いりぐちで しょっけんお かう',
            meanings: {
              en: 'Buy a ticket at the entrance',
              ja: '券売機を使う',
              ko: '입구에서 식권을 산다',
              zh_Hant: '在門口買餐券',
            },
          },
          {
            written: '席の画面で選ぶ',
            reading: 'せきのがめんでえらぶ',
            speech: "せ'きの が'めんで えら'ぶ",
            meanings: {
              en: 'Choose on the screen at your seat',
              ja: 'タッチパネルを使う',
              ko: '자리의 화면에서 고른다',
              zh_Hant: '在座位的螢幕上選',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'red-plate',
        mode: 'comprehension',
        line: 7,
        prompt: {
          en: 'How much is a red plate?',
          ja: '赤い皿はいくらですか。',
          ko: '빨간 접시는 얼마인가요?',
          zh_Hant: '紅色盤子多少錢？',
        },
        options: [
          {
            written: '150円',
            reading: 'ひゃくごじゅうえん',
            speech: 'ひゃくごじゅーえん',
            meanings: {
              en: '150 yen',
              ja: '100円玉と50円玉',
              ko: '150엔',
              zh_Hant: '150日圓',
            },
          },
          {
            written: '300円',
            reading: 'さんびゃくえん',
            speech: 'さんびゃくえん',
            meanings: {
              en: '300 yen',
              ja: '100円玉3枚',
              ko: '300엔',
              zh_Hant: '300日圓',
            },
          },
          {
            written: '800円',
            reading: 'はっぴゃくえん',
            speech: 'はっぴゃくえん',
            meanings: {
              en: '800 yen',
              ja: '100円玉8枚',
              ko: '800엔',
              zh_Hant: '800日圓',
            },
          },
          {
            written: '350円',
            reading: 'さんびゃくごじゅうえん',
            speech: "さ'んびゃく ごじゅーえん",
            meanings: {
              en: '350 yen',
              ja: '100円玉3枚と50円玉',
              ko: '350엔',
              zh_Hant: '350日圓',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'choice',
        mode: 'paraphrase',
        line: 2,
        options: [
          {
            written: '広いほうの席がいいです。',
            reading: 'ひろいほうのせきがいいです。',
            speech: "ひろ'い ほ'ーの せ'きが い'ーです。",
            meanings: {
              en: 'I’d like the roomier seats.',
              ja: '大きい席を選ぶ',
              ko: '넓은 쪽 자리가 좋아요.',
              zh_Hant: '我要比較寬敞的位子。',
            },
          },
          {
            written: 'もっと速く話してください。',
            reading: 'もっとはやくはなしてください。',
            speech: "も'っと は'やく はな'して くださ'い。",
            meanings: {
              en: 'Please speak faster.',
              ja: '話すのが遅い',
              ko: '더 빨리 말해 주세요.',
              zh_Hant: '請說快一點。',
            },
          },
          {
            written: '遅くなってもかまいません。',
            reading: 'おそくなってもかまいません。',
            speech: "おそく な'っても かまいませ'ん。",
            meanings: {
              en: 'I don’t mind if it takes longer.',
              ja: '長く待ってもいい',
              ko: '늦어져도 상관없어요.',
              zh_Hant: '晚一點也沒關係。',
            },
          },
          {
            written: 'あまり待たない席がいいです。',
            reading: 'あまりまたないせきがいいです。',
            speech: "あまり また'ない せ'きが い'ーです。",
            meanings: {
              en: 'I’d like the seats with the shorter wait.',
              ja: '先に座れるほうを選ぶ',
              ko: '덜 기다리는 자리가 좋아요.',
              zh_Hant: '我要不用等太久的位子。',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'plates',
        mode: 'paraphrase',
        line: 8,
        options: [
          {
            written: '取った皿は返せません。',
            reading: 'とったさらはかえせません。',
            speech: "と'った さらわ かえせませ'ん。",
            meanings: {
              en: 'You can’t return a plate you took.',
              ja: '皿を元の所に置いてはだめ',
              ko: '집은 접시는 되돌려 놓을 수 없어요.',
              zh_Hant: '拿了的盤子不能放回去。',
            },
          },
          {
            written: '皿はレーンに返します。',
            reading: 'さらはレーンにかえします。',
            speech: "さらわ れ'ーんに かえしま'す。",
            meanings: {
              en: 'Plates go back on the belt.',
              ja: '皿を元の所に置く',
              ko: '접시는 레일에 되돌려 놓아요.',
              zh_Hant: '盤子要放回輸送帶。',
            },
          },
          {
            written: '皿は一度しか取れません。',
            reading: 'さらはいちどしかとれません。',
            speech: "さらわ いちど'しか とれませ'ん。",
            meanings: {
              en: 'You can take a plate only once.',
              ja: '2回目は取ってはだめ',
              ko: '접시는 한 번만 집을 수 있어요.',
              zh_Hant: '盤子只能拿一次。',
            },
          },
          {
            written: '皿を落とさないでください。',
            reading: 'さらをおとさないでください。',
            speech: "さらお おとさ'ないで くださ'い。",
            meanings: {
              en: 'Please don’t drop the plates.',
              ja: '皿をしっかり持ってほしい',
              ko: '접시를 떨어뜨리지 마세요.',
              zh_Hant: '請不要把盤子弄掉。',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'walk-in',
        mode: 'quickResponse',
        line: 0,
        options: [
          {
            written: '少しお待ちいただきますが。',
            reading: 'すこしおまちいただきますが。',
            speech: "すこ'し おまち いただきま'すが。",
            meanings: {
              en: 'There will be a short wait.',
              ja: '待てば入れる',
              ko: '조금 기다리셔야 하는데요.',
              zh_Hant: '需要請您稍等一下。',
            },
          },
          {
            written: 'ご予約ありがとうございます。',
            reading: 'ごよやくありがとうございます。',
            speech: "ごよやく あり'がとー ございま'す。",
            meanings: {
              en: 'Thank you for booking.',
              ja: '予約した客へのお礼',
              ko: '예약해 주셔서 감사합니다.',
              zh_Hant: '感謝您的訂位。',
            },
          },
          {
            written: 'お会計は3,000円です。',
            reading: 'おかいけいはさんぜんえんです。',
            speech: "おかいけーわ さんぜんえんで'す。",
            meanings: {
              en: 'Your total is 3,000 yen.',
              ja: '払う金額を伝えている',
              ko: '계산하실 금액은 3,000엔입니다.',
              zh_Hant: '一共是3,000日圓。',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'prices',
        mode: 'quickResponse',
        line: 6,
        options: [
          {
            written: 'はい、全部120円です。',
            reading: 'はい、ぜんぶひゃくにじゅうえんです。',
            speech: "は'い、ぜ'んぶ ひゃくにじゅーえんで'す。",
            meanings: {
              en: 'Yes, everything is 120 yen.',
              ja: '金額は1つだけ',
              ko: '네, 전부 120엔이에요.',
              zh_Hant: '對，全部都是120日圓。',
            },
          },
          {
            written: 'はい、階段はあちらです。',
            reading: 'はい、かいだんはあちらです。',
            speech: "は'い、かいだんわ あちらで'す。",
            meanings: {
              en: 'Yes, the stairs are over there.',
              ja: '場所を教えている',
              ko: '네, 계단은 저쪽이에요.',
              zh_Hant: '是的，樓梯在那邊。',
            },
          },
          {
            written: 'いえ、日曜日は休みです。',
            reading: 'いえ、にちようびはやすみです。',
            speech: "い'え、にちよ'ーびわ やすみ'です。",
            meanings: {
              en: 'No, we’re closed on Sundays.',
              ja: '店が休む日を答えている',
              ko: '아니요, 일요일은 쉬어요.',
              zh_Hant: '不，星期日公休。',
            },
          },
        ],
        correctIndex: 0,
      },
    ],
  },
]
