import type { Dialogue } from '@/content/schema'

export const izakayaDialogues: Dialogue[] = [
  {
    slug: 'izakaya-first-round',
    scenario: 'izakaya',
    pace: 'easy',
    title: {
      en: 'The first order',
      ja: '最初の注文',
      ko: '첫 주문',
      zh_Hant: '第一輪點餐',
    },
    lines: [
      {
        speaker: 'staff',
        written: 'いらっしゃいませ。お飲み物はどうしますか？',
        reading: 'いらっしゃいませ。おのみものはどうしますか？',
        speech: "いらっしゃいま'せ。おのみ'ものわ ど'ー しま'すか？",
        meanings: {
          en: 'Welcome. What would you like to drink?',
          ja: '何を飲むか聞いている',
          ko: '어서 오세요. 음료는 뭘로 하시겠어요?',
          zh_Hant: '歡迎光臨，飲料要喝什麼呢？',
        },
      },
      {
        speaker: 'customer',
        written: 'とりあえず、生ビールを3つください。',
        reading: 'とりあえず、なまビールをみっつください。',
        speech: "とりあ'えず、なまび'ーるお みっつ くださ'い。",
        meanings: {
          en: 'Three draft beers to start, please.',
          ja: 'まずビールを3杯頼んでいる',
          ko: '일단 생맥주 세 잔 주세요.',
          zh_Hant: '先給我們三杯生啤酒。',
        },
      },
      {
        speaker: 'staff',
        written: 'はい。こちら、お通しの枝豆です。',
        reading: 'はい。こちら、おとおしのえだまめです。',
        speech: "は'い。こちら、おとーしの えだまめで'す。",
        meanings: {
          en: 'Sure. Here is your starter, edamame.',
          ja: '最初に出る小さな料理は枝豆だ',
          ko: '네. 여기 기본 안주인 풋콩입니다.',
          zh_Hant: '好的。這是開胃小菜毛豆。',
        },
      },
      {
        speaker: 'customer',
        written: 'どうも。今日のおすすめは何ですか？',
        reading: 'どうも。きょうのおすすめはなんですか？',
        speech: "ど'ーも。きょ'ーの おすすめわ な'んですか？",
        meanings: {
          en: 'Thanks. What do you recommend today?',
          ja: '今日はどの料理がいいか聞いている',
          ko: '고마워요. 오늘 추천 메뉴는 뭐예요?',
          zh_Hant: '謝謝。今天推薦什麼？',
        },
      },
      {
        speaker: 'staff',
        written: '焼き鳥です。たれと塩があります。',
        reading: 'やきとりです。たれとしおがあります。',
        speech: "やきとりで'す。たれ'と しお'が ありま'す。",
        meanings: {
          en: 'The yakitori. It comes with sauce or salt.',
          ja: '焼き鳥がよく、味は2種類ある',
          ko: '닭꼬치예요. 양념구이와 소금구이가 있어요.',
          zh_Hant: '烤雞肉串。有醬燒和鹽烤兩種。',
        },
      },
      {
        speaker: 'customer',
        written: 'じゃあ、たれで5本お願いします。',
        reading: 'じゃあ、たれでごほんおねがいします。',
        speech: "じゃ'ー、たれ'で ごほん おねがいしま'す。",
        meanings: {
          en: 'Five skewers with sauce, then, please.',
          ja: 'たれ味を5本頼んでいる',
          ko: '그럼 양념으로 다섯 개 주세요.',
          zh_Hant: '那請給我五串醬燒的。',
        },
      },
      {
        speaker: 'staff',
        written: 'かしこまりました。少々お待ちください。',
        reading: 'かしこまりました。しょうしょうおまちください。',
        speech: "かしこまりま'した。しょ'ーしょー おまちくださ'い。",
        meanings: {
          en: 'Certainly. One moment, please.',
          ja: 'わかりました。少し待ってください',
          ko: '알겠습니다. 잠시만 기다려 주세요.',
          zh_Hant: '好的，請稍候。',
        },
      },
    ],
    questions: [
      {
        slug: 'drinks',
        mode: 'comprehension',
        line: 1,
        prompt: {
          en: 'How many drinks does the customer order?',
          ja: '客は飲み物をいくつ頼みましたか。',
          ko: '손님은 음료를 몇 잔 주문했나요?',
          zh_Hant: '客人點了幾杯飲料？',
        },
        options: [
          {
            written: '6つ',
            reading: 'むっつ',
            speech: "むっつ'",
            meanings: { en: 'Six', ja: '6杯', ko: '여섯 잔', zh_Hant: '六杯' },
          },
          {
            written: '3つ',
            reading: 'みっつ',
            speech: "みっつ'",
            meanings: { en: 'Three', ja: '3杯', ko: '세 잔', zh_Hant: '三杯' },
          },
          {
            written: '4つ',
            reading: 'よっつ',
            speech: "よっつ'",
            meanings: { en: 'Four', ja: '4杯', ko: '네 잔', zh_Hant: '四杯' },
          },
          {
            written: '5つ',
            reading: 'いつつ',
            speech: "いつ'つ",
            meanings: { en: 'Five', ja: '5杯', ko: '다섯 잔', zh_Hant: '五杯' },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'starter',
        mode: 'comprehension',
        line: 2,
        prompt: {
          en: 'What is served as the starter?',
          ja: 'お通しは何ですか。',
          ko: '기본 안주로 무엇이 나왔나요?',
          zh_Hant: '開胃小菜是什麼？',
        },
        options: [
          {
            written: '冷ややっこ',
            reading: 'ひややっこ',
            speech: "ひやや'っこ",
            meanings: {
              en: 'Chilled tofu',
              ja: '冷たい豆腐の料理',
              ko: '냉두부',
              zh_Hant: '涼拌豆腐',
            },
          },
          {
            written: '漬物',
            reading: 'つけもの',
            speech: 'つけもの',
            meanings: {
              en: 'Pickles',
              ja: '塩などに漬けた野菜',
              ko: '채소 절임',
              zh_Hant: '醬菜',
            },
          },
          {
            written: '枝豆',
            reading: 'えだまめ',
            speech: 'えだまめ',
            meanings: {
              en: 'Edamame',
              ja: 'ゆでた若い大豆',
              ko: '풋콩',
              zh_Hant: '毛豆',
            },
          },
          {
            written: '刺身',
            reading: 'さしみ',
            speech: "さしみ'",
            meanings: {
              en: 'Sashimi',
              ja: '生の魚を切った料理',
              ko: '생선회',
              zh_Hant: '生魚片',
            },
          },
        ],
        correctIndex: 2,
      },
      {
        slug: 'skewers',
        mode: 'comprehension',
        line: 5,
        prompt: {
          en: 'What food does the customer order?',
          ja: '客は料理をどう注文しましたか。',
          ko: '손님은 안주를 어떻게 주문했나요?',
          zh_Hant: '客人點了什麼菜？',
        },
        options: [
          {
            written: '塩を5本',
            reading: 'しおをごほん',
            speech: "しお'お ごほん",
            meanings: {
              en: 'Five with salt',
              ja: '塩味の串が5つ',
              ko: '소금구이 다섯 개',
              zh_Hant: '鹽烤五串',
            },
          },
          {
            written: 'たれを3本',
            reading: 'たれをさんぼん',
            speech: "たれ'お さ'んぼん",
            meanings: {
              en: 'Three with sauce',
              ja: 'たれ味の串が3つ',
              ko: '양념구이 세 개',
              zh_Hant: '醬燒三串',
            },
          },
          {
            written: '塩を3本',
            reading: 'しおをさんぼん',
            speech: "しお'お さ'んぼん",
            meanings: {
              en: 'Three with salt',
              ja: '塩味の串が3つ',
              ko: '소금구이 세 개',
              zh_Hant: '鹽烤三串',
            },
          },
          {
            written: 'たれを5本',
            reading: 'たれをごほん',
            speech: "たれ'お ごほん",
            meanings: {
              en: 'Five with sauce',
              ja: 'たれ味の串が5つ',
              ko: '양념구이 다섯 개',
              zh_Hant: '醬燒五串',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'beer',
        mode: 'paraphrase',
        line: 1,
        options: [
          {
            written: 'まず、ビールを3杯。',
            reading: 'まず、ビールをさんばい。',
            speech: "ま'ず、び'ーるお さ'んばい。",
            meanings: {
              en: 'First, three beers.',
              ja: 'はじめにビールを3つ頼む',
              ko: '우선 맥주 세 잔이요.',
              zh_Hant: '先來三杯啤酒。',
            },
          },
          {
            written: '最後に、ビールを3杯。',
            reading: 'さいごに、ビールをさんばい。',
            speech: "さ'いごに、び'ーるお さ'んばい。",
            meanings: {
              en: 'Three beers to finish.',
              ja: '終わりにビールを3つ頼む',
              ko: '마지막으로 맥주 세 잔이요.',
              zh_Hant: '最後來三杯啤酒。',
            },
          },
          {
            written: 'まず、ビールを6杯。',
            reading: 'まず、ビールをろっぱい。',
            speech: "ま'ず、び'ーるお ろ'っぱい。",
            meanings: {
              en: 'First, six beers.',
              ja: 'はじめにビールを6つ頼む',
              ko: '우선 맥주 여섯 잔이요.',
              zh_Hant: '先來六杯啤酒。',
            },
          },
          {
            written: '鶏肉とビールを3つ。',
            reading: 'とりにくとビールをみっつ。',
            speech: "とりにくと び'ーるお みっつ'。",
            meanings: {
              en: 'Chicken and three beers.',
              ja: '鶏の料理も一緒に頼む',
              ko: '닭고기하고 맥주 세 잔이요.',
              zh_Hant: '雞肉和三杯啤酒。',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'one-moment',
        mode: 'paraphrase',
        line: 6,
        options: [
          {
            written: 'はい、少し持ってください。',
            reading: 'はい、すこしもってください。',
            speech: "は'い、すこ'し も'って くださ'い。",
            meanings: {
              en: 'OK, please carry some of this.',
              ja: '運ぶのを手伝ってほしい',
              ko: '네, 조금 들어 주세요.',
              zh_Hant: '好，請幫忙拿一些。',
            },
          },
          {
            written: '困ります。やめてください。',
            reading: 'こまります。やめてください。',
            speech: "こまりま'す。やめてくださ'い。",
            meanings: {
              en: 'That’s a problem. Please stop.',
              ja: 'しないでほしい',
              ko: '곤란합니다. 그만하세요.',
              zh_Hant: '這樣我很困擾，請停止。',
            },
          },
          {
            written: 'はい、ちょっと待ってください。',
            reading: 'はい、ちょっとまってください。',
            speech: "は'い、ちょ'っと ま'って くださ'い。",
            meanings: {
              en: 'OK, please wait a little.',
              ja: '少しの間、待ってほしい',
              ko: '네, 잠깐 기다려 주세요.',
              zh_Hant: '好，請等一下。',
            },
          },
          {
            written: 'はい、もう一度言ってください。',
            reading: 'はい、もういちどいってください。',
            speech: "は'い、もーいちど いってくださ'い。",
            meanings: {
              en: 'OK, please say that again.',
              ja: '繰り返してほしい',
              ko: '네, 다시 한번 말해 주세요.',
              zh_Hant: '好，請再說一次。',
            },
          },
        ],
        correctIndex: 2,
      },
      {
        slug: 'drink',
        mode: 'quickResponse',
        line: 0,
        options: [
          {
            written: 'ウーロン茶をください。',
            reading: 'ウーロンちゃをください。',
            speech: "うーろ'んちゃお くださ'い。",
            meanings: {
              en: 'Oolong tea, please.',
              ja: 'お茶を頼んでいる',
              ko: '우롱차 주세요.',
              zh_Hant: '請給我烏龍茶。',
            },
          },
          {
            written: '駅から歩いて来ましたよ。',
            reading: 'えきからあるいてきましたよ。',
            speech: "え'きから ある'いて きま'したよ。",
            meanings: {
              en: 'I walked from the station.',
              ja: 'どうやって来たかを答えている',
              ko: '역에서 걸어왔어요.',
              zh_Hant: '我從車站走過來的。',
            },
          },
          {
            written: '荷物はこれだけです。',
            reading: 'にもつはこれだけです。',
            speech: "に'もつわ これだけ'です。",
            meanings: {
              en: 'This is all my luggage.',
              ja: '持ち物はほかにない',
              ko: '짐은 이것뿐이에요.',
              zh_Hant: '行李只有這些。',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'recommend',
        mode: 'quickResponse',
        line: 3,
        options: [
          {
            written: 'お刺身がおいしいですよ。',
            reading: 'おさしみがおいしいですよ。',
            speech: "おさしみが おいし'ーですよ。",
            meanings: {
              en: 'The sashimi is good.',
              ja: '刺身をすすめている',
              ko: '생선회가 맛있어요.',
              zh_Hant: '生魚片很好吃喔。',
            },
          },
          {
            written: '今日は金曜日ですよ。',
            reading: 'きょうはきんようびですよ。',
            speech: "きょ'ーわ きんよ'ーびですよ。",
            meanings: {
              en: 'Today is Friday.',
              ja: '曜日を答えている',
              ko: '오늘은 금요일이에요.',
              zh_Hant: '今天是星期五喔。',
            },
          },
          {
            written: 'お休みは毎週月曜日です。',
            reading: 'おやすみはまいしゅうげつようびです。',
            speech: "おやすみわ まいしゅー げつよ'ーびです。",
            meanings: {
              en: 'We’re closed every Monday.',
              ja: '店が休む日を答えている',
              ko: '매주 월요일에 쉬어요.',
              zh_Hant: '每週一公休。',
            },
          },
        ],
        correctIndex: 0,
      },
    ],
  },
  {
    slug: 'izakaya-last-order',
    scenario: 'izakaya',
    pace: 'natural',
    title: {
      en: 'The end of the evening',
      ja: 'そろそろ帰る時間',
      ko: '술자리를 마칠 무렵',
      zh_Hant: '聚餐接近尾聲',
    },
    lines: [
      {
        speaker: 'staff',
        written:
          '失礼します。そろそろラストオーダーですが、ご注文はございますか？',
        reading:
          'しつれいします。そろそろラストオーダーですが、ごちゅうもんはございますか？',
        speech:
          "しつ'れーします。そ'ろそろ らすとお'ーだーですが、ごちゅーもんわ ございま'すか？",
        meanings: {
          en: 'Excuse me. It’s almost last call. Would you like anything else?',
          ja: '最後の注文を聞きに来た',
          ko: '실례합니다. 곧 주문 마감인데, 더 주문하실 것 있으세요?',
          zh_Hant: '打擾了。快到最後點餐時間了，還需要加點嗎？',
        },
      },
      {
        speaker: 'customer',
        written: 'もうそんな時間ですか。お店は何時までですか？',
        reading: 'もうそんなじかんですか。おみせはなんじまでですか？',
        speech: "も'ー そんな じかんで'すか。おみせわ な'んじまでですか？",
        meanings: {
          en: 'Is it that late already? How late are you open?',
          ja: '店が閉まる時間を聞いている',
          ko: '벌써 시간이 그렇게 됐어요? 가게는 몇 시까지 해요?',
          zh_Hant: '已經這麼晚了啊。你們營業到幾點？',
        },
      },
      {
        speaker: 'staff',
        written: 'ご注文は10時半までで、閉店は11時です。',
        reading:
          'ごちゅうもんはじゅうじはんまでで、へいてんはじゅういちじです。',
        speech:
          "ごちゅーもんわ じゅーじは'んまでで、へーてんわ じゅーいち'じです。",
        meanings: {
          en: 'We take orders until 10:30 and close at eleven.',
          ja: '注文は10時30分に終わり、店は11時に閉まる',
          ko: '주문은 열 시 반까지고, 영업은 열한 시까지예요.',
          zh_Hant: '點餐到十點半，十一點打烊。',
        },
      },
      {
        speaker: 'customer',
        written:
          'じゃあ、お茶漬けを1つ。あと、から揚げがまだ来てないんですけど。',
        reading:
          'じゃあ、おちゃづけをひとつ。あと、からあげがまだきてないんですけど。',
        speech:
          "じゃ'ー、おちゃずけお ひと'つ。あ'と、からあげが ま'だ き'てないんですけど。",
        meanings: {
          en: 'One ochazuke, then. Also, our fried chicken hasn’t come yet.',
          ja: 'お茶漬けを頼み、から揚げが遅いと伝えている',
          ko: '그럼 오차즈케 하나요. 그리고 닭튀김이 아직 안 나왔는데요.',
          zh_Hant: '那來一碗茶泡飯。還有，炸雞還沒來耶。',
        },
      },
      {
        speaker: 'staff',
        written: '申し訳ございません。すぐに確認してまいります。',
        reading: 'もうしわけございません。すぐにかくにんしてまいります。',
        speech: "もーしわけ ございませ'ん。す'ぐに かくにんして まいりま'す。",
        meanings: {
          en: 'I’m very sorry. I’ll go and check right away.',
          ja: '謝って、今から調べに行く',
          ko: '죄송합니다. 바로 확인해 보고 오겠습니다.',
          zh_Hant: '非常抱歉，我馬上去確認。',
        },
      },
      {
        speaker: 'customer',
        written: 'お願いします。それと、お会計って別々にできますか？',
        reading: 'おねがいします。それと、おかいけいってべつべつにできますか？',
        speech:
          "おねがいしま'す。それと、おかいけーって べつべつに できま'すか？",
        meanings: {
          en: 'Thanks. And can we pay separately?',
          ja: '一人ずつ払えるか聞いている',
          ko: '부탁드려요. 그리고 계산은 따로따로 할 수 있나요?',
          zh_Hant: '麻煩了。另外，可以分開結帳嗎？',
        },
      },
      {
        speaker: 'staff',
        written: 'すみません、お会計はテーブルごとにお願いしてるんです。',
        reading: 'すみません、おかいけいはテーブルごとにおねがいしてるんです。',
        speech:
          "すみませ'ん、おかいけーわ てーぶるご'とに おねがいしてる'んです。",
        meanings: {
          en: 'Sorry, we ask for one payment per table.',
          ja: '同じ席の人の分は一緒に払ってほしい',
          ko: '죄송하지만 계산은 테이블별로 받고 있어요.',
          zh_Hant: '不好意思，我們是整桌一起結帳的。',
        },
      },
      {
        speaker: 'customer',
        written: 'そうですか。現金が足りないので、カードでまとめて払います。',
        reading:
          'そうですか。げんきんがたりないので、カードでまとめてはらいます。',
        speech:
          "そ'ーですか。げんき'んが たりな'いので、か'ーどで まとめて はらいま'す。",
        meanings: {
          en: 'I see. I’m short of cash, so I’ll put it all on my card.',
          ja: '全員の分をカードで払う',
          ko: '그렇군요. 현금이 모자라니까 카드로 한꺼번에 낼게요.',
          zh_Hant: '這樣啊。現金不夠，那我刷卡一起付。',
        },
      },
      {
        speaker: 'staff',
        written: 'ありがとうございます。お帰りの際に、レジでお願いします。',
        reading:
          'ありがとうございます。おかえりのさいに、レジでおねがいします。',
        speech:
          "あり'がとー ございま'す。おかえりの さ'いに、れ'じで おねがいしま'す。",
        meanings: {
          en: 'Thank you. Please pay at the register on your way out.',
          ja: '帰るときにレジで払ってほしい',
          ko: '감사합니다. 나가실 때 계산대에서 부탁드립니다.',
          zh_Hant: '謝謝。離開時請到櫃檯結帳。',
        },
      },
    ],
    questions: [
      {
        slug: 'closing',
        mode: 'comprehension',
        line: 2,
        prompt: {
          en: 'What time does the place close?',
          ja: '店は何時に閉まりますか。',
          ko: '가게는 몇 시에 문을 닫나요?',
          zh_Hant: '這家店幾點打烊？',
        },
        options: [
          {
            written: '11時',
            reading: 'じゅういちじ',
            speech: "じゅーいち'じ",
            meanings: {
              en: 'Eleven o’clock',
              ja: '23時',
              ko: '열한 시',
              zh_Hant: '十一點',
            },
          },
          {
            written: '10時半',
            reading: 'じゅうじはん',
            speech: "じゅーじは'ん",
            meanings: {
              en: 'Half past ten',
              ja: '22時30分',
              ko: '열 시 반',
              zh_Hant: '十點半',
            },
          },
          {
            written: '11時半',
            reading: 'じゅういちじはん',
            speech: "じゅーいちじは'ん",
            meanings: {
              en: 'Half past eleven',
              ja: '23時30分',
              ko: '열한 시 반',
              zh_Hant: '十一點半',
            },
          },
          {
            written: '10時',
            reading: 'じゅうじ',
            speech: "じゅ'ーじ",
            meanings: {
              en: 'Ten o’clock',
              ja: '22時',
              ko: '열 시',
              zh_Hant: '十點',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'missing-dish',
        mode: 'comprehension',
        line: 3,
        prompt: {
          en: 'Which dish was ordered earlier but has not come yet?',
          ja: '前に頼んだのに、来ていない料理は何ですか。',
          ko: '아까 주문했는데 나오지 않은 음식은 무엇인가요?',
          zh_Hant: '哪一道菜先前點了卻沒送來？',
        },
        options: [
          {
            written: 'お茶漬け',
            reading: 'おちゃづけ',
            speech: 'おちゃずけ',
            meanings: {
              en: 'Ochazuke',
              ja: 'ご飯にお茶をかけた料理',
              ko: '오차즈케',
              zh_Hant: '茶泡飯',
            },
          },
          {
            written: '厚揚げ',
            reading: 'あつあげ',
            speech: 'あつあげ',
            meanings: {
              en: 'Thick fried tofu',
              ja: '厚い豆腐を揚げたもの',
              ko: '두부 튀김',
              zh_Hant: '油豆腐',
            },
          },
          {
            written: '卵焼き',
            reading: 'たまごやき',
            speech: 'たまごやき',
            meanings: {
              en: 'Rolled omelette',
              ja: '卵を巻いて焼いた料理',
              ko: '달걀말이',
              zh_Hant: '日式煎蛋捲',
            },
          },
          {
            written: 'から揚げ',
            reading: 'からあげ',
            speech: 'からあげ',
            meanings: {
              en: 'Fried chicken',
              ja: '鶏肉を揚げた料理',
              ko: '닭튀김',
              zh_Hant: '日式炸雞',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'payment',
        mode: 'comprehension',
        line: 7,
        prompt: {
          en: 'How will the bill be paid?',
          ja: '客はどうやって払いますか。',
          ko: '손님은 어떻게 계산하나요?',
          zh_Hant: '客人要怎麼付款？',
        },
        options: [
          {
            written: '現金でまとめて',
            reading: 'げんきんでまとめて',
            speech: "げんき'んで まとめて",
            meanings: {
              en: 'In cash, all together',
              ja: '全員の分を現金で払う',
              ko: '현금으로 한꺼번에',
              zh_Hant: '用現金一起付',
            },
          },
          {
            written: 'カードで別々に',
            reading: 'カードでべつべつに',
            speech: "か'ーどで べつべつに",
            meanings: {
              en: 'By card, separately',
              ja: '一人ずつカードで払う',
              ko: '카드로 따로따로',
              zh_Hant: '刷卡分開付',
            },
          },
          {
            written: '現金で別々に',
            reading: 'げんきんでべつべつに',
            speech: "げんき'んで べつべつに",
            meanings: {
              en: 'In cash, separately',
              ja: '一人ずつ現金で払う',
              ko: '현금으로 따로따로',
              zh_Hant: '用現金分開付',
            },
          },
          {
            written: 'カードでまとめて',
            reading: 'カードでまとめて',
            speech: "か'ーどで まとめて",
            meanings: {
              en: 'By card, all together',
              ja: '全員の分をカードで払う',
              ko: '카드로 한꺼번에',
              zh_Hant: '刷卡一起付',
            },
          },
        ],
        correctIndex: 3,
      },
      {
        slug: 'apology',
        mode: 'paraphrase',
        line: 4,
        options: [
          {
            written: '今、調べてきます。',
            reading: 'いま、しらべてきます。',
            speech: "い'ま、しら'べて きま'す。",
            meanings: {
              en: 'I’ll go and find out now.',
              ja: 'これから見に行く',
              ko: '지금 알아보고 올게요.',
              zh_Hant: '我現在去查一下。',
            },
          },
          {
            written: 'もう調べてあります。',
            reading: 'もうしらべてあります。',
            speech: "も'ー しら'べて ありま'す。",
            meanings: {
              en: 'I’ve already checked.',
              ja: '確認は終わっている',
              ko: '이미 알아봤어요.',
              zh_Hant: '已經查過了。',
            },
          },
          {
            written: '今、角煮を持ってきます。',
            reading: 'いま、かくにをもってきます。',
            speech: "い'ま、かくにお も'って きま'す。",
            meanings: {
              en: 'I’ll bring the braised pork now.',
              ja: '豚肉の煮物を運ぶ',
              ko: '지금 돼지고기 조림을 가져올게요.',
              zh_Hant: '我現在把滷肉送來。',
            },
          },
          {
            written: '自分で確かめてください。',
            reading: 'じぶんでたしかめてください。',
            speech: "じぶんで たしか'めて くださ'い。",
            meanings: {
              en: 'Please check for yourself.',
              ja: '客に調べてほしい',
              ko: '직접 확인해 주세요.',
              zh_Hant: '請自己確認。',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'bill',
        mode: 'paraphrase',
        line: 6,
        options: [
          {
            written: '一人ずつは払えません。',
            reading: 'ひとりずつははらえません。',
            speech: "ひとりず'つわ はらえませ'ん。",
            meanings: {
              en: 'You can’t pay one by one.',
              ja: '会計は分けられない',
              ko: '한 명씩 계산할 수는 없어요.',
              zh_Hant: '不能各付各的。',
            },
          },
          {
            written: '別々に払ってください。',
            reading: 'べつべつにはらってください。',
            speech: "べつべつに はら'って くださ'い。",
            meanings: {
              en: 'Please pay separately.',
              ja: '会計は分けてほしい',
              ko: '따로따로 계산해 주세요.',
              zh_Hant: '請分開付款。',
            },
          },
          {
            written: 'テーブルを移ってください。',
            reading: 'テーブルをうつってください。',
            speech: "てーぶるお うつ'って くださ'い。",
            meanings: {
              en: 'Please move to another table.',
              ja: '席を替えてほしい',
              ko: '테이블을 옮겨 주세요.',
              zh_Hant: '請換到別桌。',
            },
          },
          {
            written: '料理ごとに払います。',
            reading: 'りょうりごとにはらいます。',
            speech: "りょーりご'とに はらいま'す。",
            meanings: {
              en: 'You pay dish by dish.',
              ja: '一皿来るたびに会計する',
              ko: '음식마다 따로 계산해요.',
              zh_Hant: '每道菜分別付款。',
            },
          },
        ],
        correctIndex: 0,
      },
      {
        slug: 'last-orders',
        mode: 'quickResponse',
        line: 0,
        options: [
          {
            written: 'いえ、どういたしまして。',
            reading: 'いえ、どういたしまして。',
            speech: "い'え、ど'ー いたしま'して。",
            meanings: {
              en: 'Not at all, you’re welcome.',
              ja: 'お礼への返事',
              ko: '아니요, 천만에요.',
              zh_Hant: '哪裡，不客氣。',
            },
          },
          {
            written: 'いえ、もう大丈夫です。',
            reading: 'いえ、もうだいじょうぶです。',
            speech: "い'え、も'ー だいじょ'ーぶです。",
            meanings: {
              en: 'No, we’re fine, thanks.',
              ja: 'これ以上は頼まない',
              ko: '아니요, 이제 괜찮아요.',
              zh_Hant: '不，不用了。',
            },
          },
          {
            written: 'はい、初めて来ました。',
            reading: 'はい、はじめてきました。',
            speech: "は'い、はじ'めて きま'した。",
            meanings: {
              en: 'Yes, it’s my first time here.',
              ja: '前に来たことはない',
              ko: '네, 처음 왔어요.',
              zh_Hant: '對，我第一次來。',
            },
          },
        ],
        correctIndex: 1,
      },
      {
        slug: 'split',
        mode: 'quickResponse',
        line: 5,
        options: [
          {
            written: 'はい、お手洗いは別々です。',
            reading: 'はい、おてあらいはべつべつです。',
            speech: "は'い、おてあ'らいわ べつべつで'す。",
            meanings: {
              en: 'Yes, the restrooms are separate.',
              ja: 'トイレは男女で分かれている',
              ko: '네, 화장실은 따로 있어요.',
              zh_Hant: '是的，洗手間是分開的。',
            },
          },
          {
            written: 'いえ、2階にはありません。',
            reading: 'いえ、にかいにはありません。',
            speech: "い'え、にかいに'わ ありませ'ん。",
            meanings: {
              en: 'No, there isn’t one upstairs.',
              ja: '上の階にはない',
              ko: '아니요, 2층에는 없어요.',
              zh_Hant: '不，二樓沒有。',
            },
          },
          {
            written: 'はい、お一人ずつどうぞ。',
            reading: 'はい、おひとりずつどうぞ。',
            speech: "は'い、おひとりず'つ ど'ーぞ。",
            meanings: {
              en: 'Yes, one at a time, please.',
              ja: '分けて払ってもいい',
              ko: '네, 한 분씩 하시면 됩니다.',
              zh_Hant: '可以，請一位一位來。',
            },
          },
        ],
        correctIndex: 2,
      },
    ],
  },
]
