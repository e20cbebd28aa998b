import type { Announcement } from '@/content/schema'

/** A slug is stored with the learner's history, so it never changes. */
export const announcements: Announcement[] = [
  {
    slug: 'train-arriving',
    place: 'station',
    title: {
      en: 'A train is arriving',
      ja: '電車の到着',
      ko: '열차 도착',
      zh_Hant: '列車進站',
    },
    lines: [
      {
        written: 'まもなく、3番線に、山手線、渋谷方面行きがまいります。',
        reading:
          'まもなく、さんばんせんに、やまのてせん、しぶやほうめんゆきがまいります。',
        speech:
          "まも'なく、さんばんせんに、やまのてせん、しぶやほーめんゆきが まいりま'す。",
        meanings: {
          en: 'The Yamanote Line train for Shibuya will soon arrive at platform 3.',
          ja: 'もうすぐ3番線に、渋谷のほうへ行く山手線が来ます。',
          ko: '잠시 후 3번 승강장에 야마노테선 시부야 방면 열차가 들어옵니다.',
          zh_Hant: '山手線往澀谷方向的列車即將進入3號月台。',
        },
      },
      {
        written: '危ないですから、黄色い点字ブロックまでお下がりください。',
        reading:
          'あぶないですから、きいろいてんじブロックまでおさがりください。',
        speech:
          "あぶな'いですから、きいろい てんじぶろ'っくまで おさがりくださ'い。",
        meanings: {
          en: 'For your safety, please stand behind the yellow tactile paving.',
          ja: 'あぶないので、黄色い線まで下がってください。',
          ko: '위험하오니 노란 점자 블록까지 물러나 주십시오.',
          zh_Hant: '為了您的安全，請退到黃色導盲磚後方。',
        },
      },
      {
        written: '京浜東北線、上野方面は、4番線をご利用ください。',
        reading:
          'けいひんとうほくせん、うえのほうめんは、よんばんせんをごりようください。',
        speech:
          "けーひんとーほくせん、うえのほ'ーめんわ、よんばんせんお ごりよーくださ'い。",
        meanings: {
          en: 'For the Keihin-Tohoku Line toward Ueno, please use platform 4.',
          ja: '上野のほうへ行く京浜東北線は、4番線です。',
          ko: '게이힌토호쿠선 우에노 방면은 4번 승강장을 이용해 주십시오.',
          zh_Hant: '搭乘京濱東北線往上野方向的旅客，請利用4號月台。',
        },
      },
    ],
    slots: [
      {
        key: 'platform',
        label: {
          en: 'Arrival platform',
          ja: '電車が来るホーム',
          ko: '도착 승강장',
          zh_Hant: '進站月台',
        },
        line: 0,
        answer: {
          written: '3番線',
          reading: 'さんばんせん',
          speech: 'さんばんせん',
          meanings: {
            en: 'platform 3',
            ja: '3番のホーム',
            ko: '3번 승강장',
            zh_Hant: '3號月台',
          },
        },
        distractors: [
          {
            written: '4番線',
            reading: 'よんばんせん',
            speech: 'よんばんせん',
            meanings: {
              en: 'platform 4',
              ja: '4番のホーム',
              ko: '4번 승강장',
              zh_Hant: '4號月台',
            },
          },
          {
            written: '8番線',
            reading: 'はちばんせん',
            speech: 'はちばんせん',
            meanings: {
              en: 'platform 8',
              ja: '8番のホーム',
              ko: '8번 승강장',
              zh_Hant: '8號月台',
            },
          },
        ],
      },
      {
        key: 'line',
        label: {
          en: 'Line of the arriving train',
          ja: '来る電車の路線',
          ko: '들어오는 열차의 노선',
          zh_Hant: '進站列車的路線',
        },
        line: 0,
        answer: {
          written: '山手線',
          reading: 'やまのてせん',
          speech: 'やまのてせん',
          meanings: {
            en: 'Yamanote Line',
            ja: '東京の中心を一周する路線',
            ko: '야마노테선',
            zh_Hant: '山手線',
          },
        },
        distractors: [
          {
            written: '京浜東北線',
            reading: 'けいひんとうほくせん',
            speech: 'けーひんとーほくせん',
            meanings: {
              en: 'Keihin-Tohoku Line',
              ja: '大宮と横浜を結ぶ路線',
              ko: '게이힌토호쿠선',
              zh_Hant: '京濱東北線',
            },
          },
          {
            written: '横須賀線',
            reading: 'よこすかせん',
            speech: 'よこすかせん',
            meanings: {
              en: 'Yokosuka Line',
              ja: '東京から鎌倉のほうへ行く路線',
              ko: '요코스카선',
              zh_Hant: '橫須賀線',
            },
          },
        ],
      },
      {
        key: 'direction',
        label: {
          en: 'Where the arriving train is heading',
          ja: '来る電車の方面',
          ko: '들어오는 열차의 방면',
          zh_Hant: '進站列車的方向',
        },
        line: 0,
        answer: {
          written: '渋谷',
          reading: 'しぶや',
          speech: 'しぶや',
          meanings: {
            en: 'Shibuya',
            ja: 'ハチ公の像がある東京の街',
            ko: '시부야',
            zh_Hant: '澀谷',
          },
        },
        distractors: [
          {
            written: '上野',
            reading: 'うえの',
            speech: 'うえの',
            meanings: {
              en: 'Ueno',
              ja: '動物園がある東京の街',
              ko: '우에노',
              zh_Hant: '上野',
            },
          },
          {
            written: '日比谷',
            reading: 'ひびや',
            speech: 'ひびや',
            meanings: {
              en: 'Hibiya',
              ja: '皇居の南にある東京の街',
              ko: '히비야',
              zh_Hant: '日比谷',
            },
          },
        ],
      },
    ],
  },
  {
    slug: 'shinkansen-departure',
    place: 'station',
    title: {
      en: 'The next Shinkansen',
      ja: '新幹線の案内',
      ko: '신칸센 안내',
      zh_Hant: '新幹線資訊',
    },
    lines: [
      {
        written: '今度の14番線の電車は、10時20分発、のぞみ号、博多行きです。',
        reading:
          'こんどのじゅうよんばんせんのでんしゃは、じゅうじにじゅっぷんはつ、のぞみごう、はかたゆきです。',
        speech:
          "こ'んどの じゅーよんばんせんの でんしゃわ、じゅ'ーじ にじゅっぷ'んはつ、のぞみ'ごー、はかたゆきで'す。",
        meanings: {
          en: 'The next train at platform 14 is the 10:20 Nozomi for Hakata.',
          ja: '14番線の次の電車は、10時20分に出る博多行きの「のぞみ」です。',
          ko: '이번 14번 승강장 열차는 10시 20분발 하카타행 노조미호입니다.',
          zh_Hant: '14號月台的下一班車是10點20分出發、開往博多的希望號。',
        },
      },
      {
        written: '自由席は、1号車と2号車です。',
        reading: 'じゆうせきは、いちごうしゃとにごうしゃです。',
        speech: "じゆ'ーせきわ、いちご'ーしゃと にご'ーしゃです。",
        meanings: {
          en: 'The non-reserved seats are in cars 1 and 2.',
          ja: '予約がいらない席は、1号車と2号車にあります。',
          ko: '자유석은 1호차와 2호차입니다.',
          zh_Hant: '自由座在第1和第2車廂。',
        },
      },
      {
        written: 'こだま号、名古屋行きは、17番線から発車いたします。',
        reading:
          'こだまごう、なごやゆきは、じゅうななばんせんからはっしゃいたします。',
        speech:
          "こだま'ごー、なごやゆきわ、じゅーななばんせんから はっしゃ いたしま'す。",
        meanings: {
          en: 'The Kodama for Nagoya leaves from platform 17.',
          ja: '名古屋へ行く「こだま」は、17番線から出ます。',
          ko: '나고야행 고다마호는 17번 승강장에서 출발합니다.',
          zh_Hant: '開往名古屋的回聲號由17號月台發車。',
        },
      },
    ],
    slots: [
      {
        key: 'platform',
        label: {
          en: 'Platform of the next train',
          ja: '今度の電車のホーム',
          ko: '이번 열차의 승강장',
          zh_Hant: '下一班車的月台',
        },
        line: 0,
        answer: {
          written: '14番線',
          reading: 'じゅうよんばんせん',
          speech: 'じゅーよんばんせん',
          meanings: {
            en: 'platform 14',
            ja: '14番のホーム',
            ko: '14번 승강장',
            zh_Hant: '14號月台',
          },
        },
        distractors: [
          {
            written: '17番線',
            reading: 'じゅうななばんせん',
            speech: 'じゅーななばんせん',
            meanings: {
              en: 'platform 17',
              ja: '17番のホーム',
              ko: '17번 승강장',
              zh_Hant: '17號月台',
            },
          },
          {
            written: '4番線',
            reading: 'よんばんせん',
            speech: 'よんばんせん',
            meanings: {
              en: 'platform 4',
              ja: '4番のホーム',
              ko: '4번 승강장',
              zh_Hant: '4號月台',
            },
          },
        ],
      },
      {
        key: 'time',
        label: {
          en: 'When the next train leaves',
          ja: '今度の電車の発車時刻',
          ko: '이번 열차의 출발 시각',
          zh_Hant: '下一班車的發車時間',
        },
        line: 0,
        answer: {
          written: '10時20分',
          reading: 'じゅうじにじゅっぷん',
          speech: "じゅ'ーじ にじゅ'っぷん",
          meanings: {
            en: '10:20',
            ja: '10時を20分すぎた時刻',
            ko: '10시 20분',
            zh_Hant: '10點20分',
          },
        },
        distractors: [
          {
            written: '10時12分',
            reading: 'じゅうじじゅうにふん',
            speech: "じゅ'ーじ じゅーに'ふん",
            meanings: {
              en: '10:12',
              ja: '10時を12分すぎた時刻',
              ko: '10시 12분',
              zh_Hant: '10點12分',
            },
          },
          {
            written: '9時20分',
            reading: 'くじにじゅっぷん',
            speech: "く'じ にじゅ'っぷん",
            meanings: {
              en: '9:20',
              ja: '9時を20分すぎた時刻',
              ko: '9시 20분',
              zh_Hant: '9點20分',
            },
          },
        ],
      },
      {
        key: 'train',
        label: {
          en: 'Name of the next train',
          ja: '今度の電車の名前',
          ko: '이번 열차의 이름',
          zh_Hant: '下一班車的名稱',
        },
        line: 0,
        answer: {
          written: 'のぞみ',
          reading: 'のぞみ',
          speech: 'のぞみ',
          meanings: {
            en: 'Nozomi',
            ja: '東海道新幹線でいちばん速い列車',
            ko: '노조미',
            zh_Hant: '希望號',
          },
        },
        distractors: [
          {
            written: 'こだま',
            reading: 'こだま',
            speech: 'こだま',
            meanings: {
              en: 'Kodama',
              ja: '全部の駅に止まる新幹線',
              ko: '고다마',
              zh_Hant: '回聲號',
            },
          },
          {
            written: 'ひかり',
            reading: 'ひかり',
            speech: "ひかり'",
            meanings: {
              en: 'Hikari',
              ja: '東海道新幹線で二番目に速い列車',
              ko: '히카리',
              zh_Hant: '光號',
            },
          },
        ],
      },
      {
        key: 'destination',
        label: {
          en: 'Destination of the next train',
          ja: '今度の電車の行き先',
          ko: '이번 열차의 행선지',
          zh_Hant: '下一班車的終點',
        },
        line: 0,
        answer: {
          written: '博多',
          reading: 'はかた',
          speech: 'はかた',
          meanings: {
            en: 'Hakata',
            ja: '福岡の中心の駅',
            ko: '하카타',
            zh_Hant: '博多',
          },
        },
        distractors: [
          {
            written: '名古屋',
            reading: 'なごや',
            speech: "な'ごや",
            meanings: {
              en: 'Nagoya',
              ja: '愛知県の大きな都市',
              ko: '나고야',
              zh_Hant: '名古屋',
            },
          },
          {
            written: '岡山',
            reading: 'おかやま',
            speech: "おか'やま",
            meanings: {
              en: 'Okayama',
              ja: '広島の東にある都市',
              ko: '오카야마',
              zh_Hant: '岡山',
            },
          },
        ],
      },
    ],
  },
  {
    slug: 'delay',
    place: 'station',
    title: {
      en: 'A delay',
      ja: '電車の遅れ',
      ko: '열차 지연',
      zh_Hant: '列車誤點',
    },
    lines: [
      {
        written: 'お客様にお知らせいたします。',
        reading: 'おきゃくさまにおしらせいたします。',
        speech: "おきゃくさ'まに おしらせ いたしま'す。",
        meanings: {
          en: 'Attention, please.',
          ja: 'みなさんにお知らせです。',
          ko: '승객 여러분께 안내 말씀 드립니다.',
          zh_Hant: '各位旅客請注意。',
        },
      },
      {
        written: '中央線は、中野駅での車両点検の影響で、遅れが出ております。',
        reading:
          'ちゅうおうせんは、なかのえきでのしゃりょうてんけんのえいきょうで、おくれがでております。',
        speech:
          "ちゅーおーせんわ、なかの'えきでの しゃりょーて'んけんの えーきょーで、おくれが で'て おりま'す。",
        meanings: {
          en: 'The Chuo Line is delayed because of a train inspection at Nakano Station.',
          ja: '中野駅で電車を調べたため、中央線がおくれています。',
          ko: '주오선은 나카노역에서의 차량 점검으로 지연되고 있습니다.',
          zh_Hant: '中央線因在中野站進行車輛檢查，目前有誤點情形。',
        },
      },
      {
        written: '次の電車は、およそ15分遅れて到着する見込みです。',
        reading:
          'つぎのでんしゃは、およそじゅうごふんおくれてとうちゃくするみこみです。',
        speech:
          "つぎ'の でんしゃわ、およそ じゅ'ーごふん おくれて とーちゃくする みこみで'す。",
        meanings: {
          en: 'The next train is expected about 15 minutes late.',
          ja: '次の電車は、15分くらいおそく着きそうです。',
          ko: '다음 열차는 약 15분 늦게 도착할 예정입니다.',
          zh_Hant: '下一班車預計晚約15分鐘抵達。',
        },
      },
      {
        written: 'お急ぎのところ、ご迷惑をおかけして申し訳ございません。',
        reading:
          'おいそぎのところ、ごめいわくをおかけしてもうしわけございません。',
        speech:
          "おいそぎの ところ'、ごめ'ーわくお おかけして もーしわけ ございませ'ん。",
        meanings: {
          en: 'We apologize for the inconvenience.',
          ja: '急いでいるときに、すみません。',
          ko: '바쁘신 중에 불편을 드려 죄송합니다.',
          zh_Hant: '耽誤您的時間，我們深感抱歉。',
        },
      },
    ],
    slots: [
      {
        key: 'line',
        label: {
          en: 'Delayed line',
          ja: '遅れている路線',
          ko: '지연된 노선',
          zh_Hant: '誤點的路線',
        },
        line: 1,
        answer: {
          written: '中央線',
          reading: 'ちゅうおうせん',
          speech: 'ちゅーおーせん',
          meanings: {
            en: 'Chuo Line',
            ja: '東京駅から西へ行く路線',
            ko: '주오선',
            zh_Hant: '中央線',
          },
        },
        distractors: [
          {
            written: '総武線',
            reading: 'そうぶせん',
            speech: 'そーぶせん',
            meanings: {
              en: 'Sobu Line',
              ja: '東京と千葉を結ぶ路線',
              ko: '소부선',
              zh_Hant: '總武線',
            },
          },
          {
            written: '埼京線',
            reading: 'さいきょうせん',
            speech: 'さいきょーせん',
            meanings: {
              en: 'Saikyo Line',
              ja: '東京と埼玉を結ぶ路線',
              ko: '사이쿄선',
              zh_Hant: '埼京線',
            },
          },
        ],
      },
      {
        key: 'station',
        label: {
          en: 'Station where the delay began',
          ja: '問題があった駅',
          ko: '문제가 생긴 역',
          zh_Hant: '發生狀況的車站',
        },
        line: 1,
        answer: {
          written: '中野',
          reading: 'なかの',
          speech: 'なかの',
          meanings: {
            en: 'Nakano',
            ja: '新宿の西にある東京の街',
            ko: '나카노',
            zh_Hant: '中野',
          },
        },
        distractors: [
          {
            written: '長野',
            reading: 'ながの',
            speech: "な'がの",
            meanings: {
              en: 'Nagano',
              ja: '善光寺がある都市',
              ko: '나가노',
              zh_Hant: '長野',
            },
          },
          {
            written: '上野',
            reading: 'うえの',
            speech: 'うえの',
            meanings: {
              en: 'Ueno',
              ja: '動物園がある東京の街',
              ko: '우에노',
              zh_Hant: '上野',
            },
          },
        ],
      },
      {
        key: 'cause',
        label: {
          en: 'Cause of the delay',
          ja: '遅れの理由',
          ko: '지연 이유',
          zh_Hant: '誤點原因',
        },
        line: 1,
        answer: {
          written: '車両点検',
          reading: 'しゃりょうてんけん',
          speech: "しゃりょーて'んけん",
          meanings: {
            en: 'train inspection',
            ja: '電車に問題がないか調べること',
            ko: '차량 점검',
            zh_Hant: '車輛檢查',
          },
        },
        distractors: [
          {
            written: '信号点検',
            reading: 'しんごうてんけん',
            speech: "しんごーて'んけん",
            meanings: {
              en: 'signal inspection',
              ja: '信号に問題がないか調べること',
              ko: '신호 점검',
              zh_Hant: '號誌檢查',
            },
          },
          {
            written: '車内清掃',
            reading: 'しゃないせいそう',
            speech: "しゃないせ'ーそー",
            meanings: {
              en: 'cleaning on board',
              ja: '電車の中のそうじ',
              ko: '차내 청소',
              zh_Hant: '車廂清潔',
            },
          },
        ],
      },
      {
        key: 'delay',
        label: {
          en: 'Length of the delay',
          ja: '遅れの長さ',
          ko: '지연 시간',
          zh_Hant: '誤點多久',
        },
        line: 2,
        answer: {
          written: '15分',
          reading: 'じゅうごふん',
          speech: "じゅ'ーごふん",
          meanings: {
            en: '15 minutes',
            ja: '15分間',
            ko: '15분',
            zh_Hant: '15分鐘',
          },
        },
        distractors: [
          {
            written: '50分',
            reading: 'ごじゅっぷん',
            speech: "ごじゅ'っぷん",
            meanings: {
              en: '50 minutes',
              ja: '50分間',
              ko: '50분',
              zh_Hant: '50分鐘',
            },
          },
          {
            written: '5分',
            reading: 'ごふん',
            speech: "ご'ふん",
            meanings: {
              en: '5 minutes',
              ja: '5分間',
              ko: '5분',
              zh_Hant: '5分鐘',
            },
          },
        ],
      },
    ],
  },
  {
    slug: 'platform-change',
    place: 'station',
    title: {
      en: 'A change of platform',
      ja: '乗り場の変更',
      ko: '승강장 변경',
      zh_Hant: '月台變更',
    },
    lines: [
      {
        written: '乗り場の変更をお知らせいたします。',
        reading: 'のりばのへんこうをおしらせいたします。',
        speech: "のりばの へんこーお おしらせ いたしま'す。",
        meanings: {
          en: 'This is an announcement of a platform change.',
          ja: '電車に乗る場所が変わります。',
          ko: '승강장 변경을 안내해 드립니다.',
          zh_Hant: '以下是月台變更的通知。',
        },
      },
      {
        written: '7時45分発の快速、奈良行きは、本日、1番線から発車いたします。',
        reading:
          'しちじよんじゅうごふんはつのかいそく、ならゆきは、ほんじつ、いちばんせんからはっしゃいたします。',
        speech:
          "しち'じ よ'んじゅー ごふ'んはつの かいそく、ならゆきわ、ほ'んじつ、いちばんせんから はっしゃ いたしま'す。",
        meanings: {
          en: 'Today the 7:45 rapid train for Nara will leave from platform 1.',
          ja: '7時45分に出る奈良行きの快速は、今日は1番線から出ます。',
          ko: '7시 45분발 나라행 쾌속 열차는 오늘 1번 승강장에서 출발합니다.',
          zh_Hant: '7點45分開往奈良的快速列車，今天改由1號月台發車。',
        },
      },
      {
        written:
          '8番線でお待ちのお客様は、階段をご利用のうえ、お移りください。',
        reading:
          'はちばんせんでおまちのおきゃくさまは、かいだんをごりようのうえ、おうつりください。',
        speech:
          "はちばんせんで おまちの おきゃくさ'まわ、かいだんお ごりよーの うえ'、おうつりくださ'い。",
        meanings: {
          en: 'Passengers waiting on platform 8, please cross over by the stairs.',
          ja: '8番線で待っている人は、階段で移動してください。',
          ko: '8번 승강장에서 기다리시는 분은 계단을 이용해 이동해 주십시오.',
          zh_Hant: '在8號月台候車的旅客，請走樓梯前往。',
        },
      },
    ],
    slots: [
      {
        key: 'time',
        label: {
          en: 'Departure time',
          ja: '発車の時刻',
          ko: '출발 시각',
          zh_Hant: '發車時間',
        },
        line: 1,
        answer: {
          written: '7時45分',
          reading: 'しちじよんじゅうごふん',
          speech: "しち'じ よ'んじゅー ご'ふん",
          meanings: {
            en: '7:45',
            ja: '7時を45分すぎた時刻',
            ko: '7시 45분',
            zh_Hant: '7點45分',
          },
        },
        distractors: [
          {
            written: '1時45分',
            reading: 'いちじよんじゅうごふん',
            speech: "いち'じ よ'んじゅー ご'ふん",
            meanings: {
              en: '1:45',
              ja: '1時を45分すぎた時刻',
              ko: '1시 45분',
              zh_Hant: '1點45分',
            },
          },
          {
            written: '7時15分',
            reading: 'しちじじゅうごふん',
            speech: "しち'じ じゅ'ーごふん",
            meanings: {
              en: '7:15',
              ja: '7時を15分すぎた時刻',
              ko: '7시 15분',
              zh_Hant: '7點15分',
            },
          },
        ],
      },
      {
        key: 'service',
        label: {
          en: 'Type of train',
          ja: '電車の種類',
          ko: '열차 종류',
          zh_Hant: '車種',
        },
        line: 1,
        answer: {
          written: '快速',
          reading: 'かいそく',
          speech: 'かいそく',
          meanings: {
            en: 'rapid train',
            ja: 'いくつかの駅に止まらない電車',
            ko: '쾌속',
            zh_Hant: '快速列車',
          },
        },
        distractors: [
          {
            written: '急行',
            reading: 'きゅうこう',
            speech: 'きゅーこー',
            meanings: {
              en: 'express train',
              ja: '主な駅だけに止まる電車',
              ko: '급행',
              zh_Hant: '急行列車',
            },
          },
          {
            written: '各駅停車',
            reading: 'かくえきていしゃ',
            speech: "かくえきて'ーしゃ",
            meanings: {
              en: 'local train',
              ja: '全部の駅に止まる電車',
              ko: '완행(각 역 정차)',
              zh_Hant: '每站停靠的列車',
            },
          },
        ],
      },
      {
        key: 'destination',
        label: {
          en: 'Destination of the train',
          ja: '電車の行き先',
          ko: '열차의 행선지',
          zh_Hant: '列車的終點',
        },
        line: 1,
        answer: {
          written: '奈良',
          reading: 'なら',
          speech: "な'ら",
          meanings: {
            en: 'Nara',
            ja: '大仏とシカで有名な都市',
            ko: '나라',
            zh_Hant: '奈良',
          },
        },
        distractors: [
          {
            written: '難波',
            reading: 'なんば',
            speech: "な'んば",
            meanings: {
              en: 'Namba',
              ja: '大阪の南のにぎやかな街',
              ko: '난바',
              zh_Hant: '難波',
            },
          },
          {
            written: '名古屋',
            reading: 'なごや',
            speech: "な'ごや",
            meanings: {
              en: 'Nagoya',
              ja: '愛知県の大きな都市',
              ko: '나고야',
              zh_Hant: '名古屋',
            },
          },
        ],
      },
      {
        key: 'platform',
        label: {
          en: 'New platform',
          ja: '新しい乗り場',
          ko: '바뀐 승강장',
          zh_Hant: '變更後的月台',
        },
        line: 1,
        answer: {
          written: '1番線',
          reading: 'いちばんせん',
          speech: 'いちばんせん',
          meanings: {
            en: 'platform 1',
            ja: '1番のホーム',
            ko: '1번 승강장',
            zh_Hant: '1號月台',
          },
        },
        distractors: [
          {
            written: '8番線',
            reading: 'はちばんせん',
            speech: 'はちばんせん',
            meanings: {
              en: 'platform 8',
              ja: '8番のホーム',
              ko: '8번 승강장',
              zh_Hant: '8號月台',
            },
          },
          {
            written: '7番線',
            reading: 'ななばんせん',
            speech: 'ななばんせん',
            meanings: {
              en: 'platform 7',
              ja: '7番のホーム',
              ko: '7번 승강장',
              zh_Hant: '7號月台',
            },
          },
        ],
      },
    ],
  },
  {
    slug: 'next-stop',
    place: 'station',
    title: {
      en: 'On board: the next stop',
      ja: '車内放送：次の駅',
      ko: '차내 방송: 다음 역',
      zh_Hant: '車內廣播：下一站',
    },
    lines: [
      {
        written: 'この電車は、銀座線、浅草行きです。',
        reading: 'このでんしゃは、ぎんざせん、あさくさゆきです。',
        speech: "この でんしゃわ、ぎんざせん、あさくさゆきで'す。",
        meanings: {
          en: 'This is a Ginza Line train for Asakusa.',
          ja: 'これは浅草へ行く銀座線の電車です。',
          ko: '이 열차는 긴자선 아사쿠사행입니다.',
          zh_Hant: '本列車是銀座線，開往淺草。',
        },
      },
      {
        written: '次は、新橋、新橋です。',
        reading: 'つぎは、しんばし、しんばしです。',
        speech: "つぎ'わ、し'んばし、し'んばしです。",
        meanings: {
          en: 'The next stop is Shimbashi.',
          ja: '次に止まる駅は新橋です。',
          ko: '다음 역은 신바시, 신바시입니다.',
          zh_Hant: '下一站，新橋，新橋。',
        },
      },
      {
        written: 'お出口は、左側です。',
        reading: 'おでぐちは、ひだりがわです。',
        speech: "おで'ぐちわ、ひだりがわで'す。",
        meanings: {
          en: 'The doors on the left will open.',
          ja: '左のドアが開きます。',
          ko: '내리실 문은 왼쪽입니다.',
          zh_Hant: '左側車門將會開啟。',
        },
      },
      {
        written: 'ゆりかもめは、お乗り換えです。',
        reading: 'ゆりかもめは、おのりかえです。',
        speech: "ゆりか'もめわ、おのりかえで'す。",
        meanings: {
          en: 'Change here for the Yurikamome.',
          ja: 'ゆりかもめに乗る人は、次で降りてください。',
          ko: '유리카모메를 이용하실 분은 갈아타시기 바랍니다.',
          zh_Hant: '搭乘百合海鷗號的旅客請在本站轉乘。',
        },
      },
    ],
    slots: [
      {
        key: 'destination',
        label: {
          en: 'Last stop of this train',
          ja: 'この電車の終点',
          ko: '이 열차의 종착역',
          zh_Hant: '本列車的終點站',
        },
        line: 0,
        answer: {
          written: '浅草',
          reading: 'あさくさ',
          speech: 'あさくさ',
          meanings: {
            en: 'Asakusa',
            ja: '雷門がある東京の街',
            ko: '아사쿠사',
            zh_Hant: '淺草',
          },
        },
        distractors: [
          {
            written: '赤坂',
            reading: 'あかさか',
            speech: "あか'さか",
            meanings: {
              en: 'Akasaka',
              ja: '東京の港区にある街',
              ko: '아카사카',
              zh_Hant: '赤坂',
            },
          },
          {
            written: '渋谷',
            reading: 'しぶや',
            speech: 'しぶや',
            meanings: {
              en: 'Shibuya',
              ja: 'ハチ公の像がある東京の街',
              ko: '시부야',
              zh_Hant: '澀谷',
            },
          },
        ],
      },
      {
        key: 'stop',
        label: {
          en: 'Next stop',
          ja: '次の駅',
          ko: '다음 역',
          zh_Hant: '下一站',
        },
        line: 1,
        answer: {
          written: '新橋',
          reading: 'しんばし',
          speech: "し'んばし",
          meanings: {
            en: 'Shimbashi',
            ja: '銀座の南にある東京の街',
            ko: '신바시',
            zh_Hant: '新橋',
          },
        },
        distractors: [
          {
            written: '京橋',
            reading: 'きょうばし',
            speech: 'きょーばし',
            meanings: {
              en: 'Kyobashi',
              ja: '銀座の北にある東京の街',
              ko: '교바시',
              zh_Hant: '京橋',
            },
          },
          {
            written: '新宿',
            reading: 'しんじゅく',
            speech: 'しんじゅく',
            meanings: {
              en: 'Shinjuku',
              ja: '都庁がある東京の街',
              ko: '신주쿠',
              zh_Hant: '新宿',
            },
          },
        ],
      },
      {
        key: 'doors',
        label: {
          en: 'Doors that open',
          ja: '開くドア',
          ko: '열리는 문',
          zh_Hant: '開門方向',
        },
        line: 2,
        answer: {
          written: '左側',
          reading: 'ひだりがわ',
          speech: 'ひだりがわ',
          meanings: {
            en: 'left side',
            ja: '左のほう',
            ko: '왼쪽',
            zh_Hant: '左側',
          },
        },
        distractors: [
          {
            written: '右側',
            reading: 'みぎがわ',
            speech: 'みぎがわ',
            meanings: {
              en: 'right side',
              ja: '右のほう',
              ko: '오른쪽',
              zh_Hant: '右側',
            },
          },
          {
            written: '両側',
            reading: 'りょうがわ',
            speech: 'りょーがわ',
            meanings: {
              en: 'both sides',
              ja: '右と左のどちらも',
              ko: '양쪽',
              zh_Hant: '兩側',
            },
          },
        ],
      },
      {
        key: 'transfer',
        label: {
          en: 'Line you can change to',
          ja: '乗り換えできる路線',
          ko: '갈아탈 수 있는 노선',
          zh_Hant: '可轉乘的路線',
        },
        line: 3,
        answer: {
          written: 'ゆりかもめ',
          reading: 'ゆりかもめ',
          speech: "ゆりか'もめ",
          meanings: {
            en: 'Yurikamome',
            ja: 'お台場へ行く路線',
            ko: '유리카모메',
            zh_Hant: '百合海鷗號',
          },
        },
        distractors: [
          {
            written: '銀座線',
            reading: 'ぎんざせん',
            speech: 'ぎんざせん',
            meanings: {
              en: 'Ginza Line',
              ja: '東京でいちばん古い地下鉄',
              ko: '긴자선',
              zh_Hant: '銀座線',
            },
          },
          {
            written: '有楽町線',
            reading: 'ゆうらくちょうせん',
            speech: 'ゆーらくちょーせん',
            meanings: {
              en: 'Yurakucho Line',
              ja: '池袋や豊洲を通る地下鉄',
              ko: '유라쿠초선',
              zh_Hant: '有樂町線',
            },
          },
        ],
      },
    ],
  },
  {
    slug: 'last-train',
    place: 'station',
    title: {
      en: 'The last train',
      ja: '最終電車',
      ko: '막차',
      zh_Hant: '末班車',
    },
    lines: [
      {
        written: '本日の最終電車のご案内です。',
        reading: 'ほんじつのさいしゅうでんしゃのごあんないです。',
        speech: "ほ'んじつの さいしゅーで'んしゃの ごあんな'いです。",
        meanings: {
          en: "This is an announcement about today's last train.",
          ja: '今日の最後の電車についてお知らせします。',
          ko: '오늘의 막차를 안내해 드립니다.',
          zh_Hant: '以下是今天末班車的資訊。',
        },
      },
      {
        written: '横浜行きの最終は、11時52分、6番線からの発車です。',
        reading:
          'よこはまゆきのさいしゅうは、じゅういちじごじゅうにふん、ろくばんせんからのはっしゃです。',
        speech:
          "よこはまゆきの さいしゅーわ、じゅーいち'じ ごじゅー に'ふん、ろくばんせんからの はっしゃで'す。",
        meanings: {
          en: 'The last train for Yokohama leaves at 11:52 from platform 6.',
          ja: '横浜へ行く最後の電車は、11時52分に6番線から出ます。',
          ko: '요코하마행 막차는 11시 52분에 6번 승강장에서 출발합니다.',
          zh_Hant: '開往橫濱的末班車於11點52分由6號月台發車。',
        },
      },
      {
        written: 'なお、大宮行きの運転は、すでに終了しております。',
        reading:
          'なお、おおみやゆきのうんてんは、すでにしゅうりょうしております。',
        speech:
          "な'お、おーみやゆきの うんてんわ、す'でに しゅーりょーして おりま'す。",
        meanings: {
          en: 'Service to Omiya has already ended.',
          ja: '大宮へ行く電車は、もうありません。',
          ko: '오미야행 운행은 이미 종료되었습니다.',
          zh_Hant: '另外，開往大宮的列車已經收班。',
        },
      },
      {
        written: 'お乗り遅れのないよう、ご注意ください。',
        reading: 'おのりおくれのないよう、ごちゅういください。',
        speech: "おのりおくれの な'いよー、ごちゅ'ーい くださ'い。",
        meanings: {
          en: 'Please take care not to miss your train.',
          ja: '電車に間に合うように気をつけてください。',
          ko: '열차를 놓치지 않도록 주의해 주십시오.',
          zh_Hant: '請注意不要錯過列車。',
        },
      },
    ],
    slots: [
      {
        key: 'destination',
        label: {
          en: 'Where you can still go by train',
          ja: 'まだ乗れる電車の行き先',
          ko: '아직 탈 수 있는 열차의 행선지',
          zh_Hant: '還有車可搭的目的地',
        },
        line: 1,
        answer: {
          written: '横浜',
          reading: 'よこはま',
          speech: 'よこはま',
          meanings: {
            en: 'Yokohama',
            ja: '神奈川県の大きな港町',
            ko: '요코하마',
            zh_Hant: '橫濱',
          },
        },
        distractors: [
          {
            written: '大宮',
            reading: 'おおみや',
            speech: 'おーみや',
            meanings: {
              en: 'Omiya',
              ja: '埼玉県の大きな駅',
              ko: '오미야',
              zh_Hant: '大宮',
            },
          },
          {
            written: '横須賀',
            reading: 'よこすか',
            speech: 'よこすか',
            meanings: {
              en: 'Yokosuka',
              ja: '三浦半島にある港町',
              ko: '요코스카',
              zh_Hant: '橫須賀',
            },
          },
        ],
      },
      {
        key: 'time',
        label: {
          en: 'When the last train leaves',
          ja: '最終電車の発車時刻',
          ko: '막차 출발 시각',
          zh_Hant: '末班車的發車時間',
        },
        line: 1,
        answer: {
          written: '11時52分',
          reading: 'じゅういちじごじゅうにふん',
          speech: "じゅーいち'じ ごじゅー に'ふん",
          meanings: {
            en: '11:52',
            ja: '11時を52分すぎた時刻',
            ko: '11시 52분',
            zh_Hant: '11點52分',
          },
        },
        distractors: [
          {
            written: '11時25分',
            reading: 'じゅういちじにじゅうごふん',
            speech: "じゅーいち'じ に'じゅー ご'ふん",
            meanings: {
              en: '11:25',
              ja: '11時を25分すぎた時刻',
              ko: '11시 25분',
              zh_Hant: '11點25分',
            },
          },
          {
            written: '12時52分',
            reading: 'じゅうにじごじゅうにふん',
            speech: "じゅーに'じ ごじゅー に'ふん",
            meanings: {
              en: '12:52',
              ja: '12時を52分すぎた時刻',
              ko: '12시 52분',
              zh_Hant: '12點52分',
            },
          },
        ],
      },
      {
        key: 'platform',
        label: {
          en: 'Platform of the last train',
          ja: '最終電車の乗り場',
          ko: '막차 승강장',
          zh_Hant: '末班車的月台',
        },
        line: 1,
        answer: {
          written: '6番線',
          reading: 'ろくばんせん',
          speech: 'ろくばんせん',
          meanings: {
            en: 'platform 6',
            ja: '6番のホーム',
            ko: '6번 승강장',
            zh_Hant: '6號月台',
          },
        },
        distractors: [
          {
            written: '5番線',
            reading: 'ごばんせん',
            speech: 'ごばんせん',
            meanings: {
              en: 'platform 5',
              ja: '5番のホーム',
              ko: '5번 승강장',
              zh_Hant: '5號月台',
            },
          },
          {
            written: '9番線',
            reading: 'きゅうばんせん',
            speech: 'きゅーばんせん',
            meanings: {
              en: 'platform 9',
              ja: '9番のホーム',
              ko: '9번 승강장',
              zh_Hant: '9號月台',
            },
          },
        ],
      },
    ],
  },
  {
    slug: 'service-suspended',
    place: 'station',
    title: {
      en: 'Service suspended',
      ja: '運転見合わせ',
      ko: '운행 중단',
      zh_Hant: '暫停行駛',
    },
    lines: [
      {
        written: '京葉線は、強風のため、運転を見合わせております。',
        reading:
          'けいようせんは、きょうふうのため、うんてんをみあわせております。',
        speech:
          "けーよーせんわ、きょーふーの ため'、うんてんお みあわせて おりま'す。",
        meanings: {
          en: 'Keiyo Line service is suspended because of strong winds.',
          ja: '風が強いので、京葉線は止まっています。',
          ko: '게이요선은 강풍으로 운행을 중단하고 있습니다.',
          zh_Hant: '京葉線因強風目前暫停行駛。',
        },
      },
      {
        written: '運転再開は、午後4時ごろを見込んでおります。',
        reading: 'うんてんさいかいは、ごごよじごろをみこんでおります。',
        speech: "うんてんさ'いかいわ、ご'ご よじご'ろお みこんで おりま'す。",
        meanings: {
          en: 'We expect service to resume at around 4 p.m.',
          ja: '午後4時くらいに、また動く予定です。',
          ko: '운행 재개는 오후 4시경으로 예상됩니다.',
          zh_Hant: '預計下午4點左右恢復行駛。',
        },
      },
      {
        written: 'お急ぎのお客様は、総武線をご利用ください。',
        reading: 'おいそぎのおきゃくさまは、そうぶせんをごりようください。',
        speech: "おいそぎの おきゃくさ'まわ、そーぶせんお ごりよーくださ'い。",
        meanings: {
          en: 'If you are in a hurry, please take the Sobu Line.',
          ja: '急いでいる人は、総武線に乗ってください。',
          ko: '급하신 분은 소부선을 이용해 주십시오.',
          zh_Hant: '趕時間的旅客請改搭總武線。',
        },
      },
    ],
    slots: [
      {
        key: 'line',
        label: {
          en: 'Suspended line',
          ja: '止まっている路線',
          ko: '운행이 중단된 노선',
          zh_Hant: '停駛的路線',
        },
        line: 0,
        answer: {
          written: '京葉線',
          reading: 'けいようせん',
          speech: 'けーよーせん',
          meanings: {
            en: 'Keiyo Line',
            ja: '海ぞいに千葉へ行く路線',
            ko: '게이요선',
            zh_Hant: '京葉線',
          },
        },
        distractors: [
          {
            written: '京王線',
            reading: 'けいおうせん',
            speech: 'けーおーせん',
            meanings: {
              en: 'Keio Line',
              ja: '新宿と八王子を結ぶ私鉄',
              ko: '게이오선',
              zh_Hant: '京王線',
            },
          },
          {
            written: '埼京線',
            reading: 'さいきょうせん',
            speech: 'さいきょーせん',
            meanings: {
              en: 'Saikyo Line',
              ja: '東京と埼玉を結ぶ路線',
              ko: '사이쿄선',
              zh_Hant: '埼京線',
            },
          },
        ],
      },
      {
        key: 'cause',
        label: {
          en: 'Why the trains have stopped',
          ja: '止まっている理由',
          ko: '운행 중단 이유',
          zh_Hant: '停駛原因',
        },
        line: 0,
        answer: {
          written: '強風',
          reading: 'きょうふう',
          speech: 'きょーふー',
          meanings: {
            en: 'strong winds',
            ja: '強い風',
            ko: '강풍',
            zh_Hant: '強風',
          },
        },
        distractors: [
          {
            written: '台風',
            reading: 'たいふう',
            speech: "たいふ'ー",
            meanings: {
              en: 'typhoon',
              ja: '夏や秋に来る大きなあらし',
              ko: '태풍',
              zh_Hant: '颱風',
            },
          },
          {
            written: '大雪',
            reading: 'おおゆき',
            speech: 'おーゆき',
            meanings: {
              en: 'heavy snow',
              ja: '雪がたくさんふること',
              ko: '폭설',
              zh_Hant: '大雪',
            },
          },
        ],
      },
      {
        key: 'time',
        label: {
          en: 'When service should resume',
          ja: '運転再開の予定時刻',
          ko: '운행 재개 예정 시각',
          zh_Hant: '預計恢復行駛的時間',
        },
        line: 1,
        answer: {
          written: '午後4時',
          reading: 'ごごよじ',
          speech: "ご'ご よ'じ",
          meanings: {
            en: '4 p.m.',
            ja: '16時',
            ko: '오후 4시',
            zh_Hant: '下午4點',
          },
        },
        distractors: [
          {
            written: '午後5時',
            reading: 'ごごごじ',
            speech: "ご'ご ご'じ",
            meanings: {
              en: '5 p.m.',
              ja: '17時',
              ko: '오후 5시',
              zh_Hant: '下午5點',
            },
          },
          {
            written: '午前4時',
            reading: 'ごぜんよじ',
            speech: "ご'ぜん よ'じ",
            meanings: {
              en: '4 a.m.',
              ja: '朝の4時',
              ko: '오전 4시',
              zh_Hant: '凌晨4點',
            },
          },
        ],
      },
      {
        key: 'alternative',
        label: {
          en: 'Line to take instead',
          ja: '代わりに乗る路線',
          ko: '대신 이용할 노선',
          zh_Hant: '建議改搭的路線',
        },
        line: 2,
        answer: {
          written: '総武線',
          reading: 'そうぶせん',
          speech: 'そーぶせん',
          meanings: {
            en: 'Sobu Line',
            ja: '東京と千葉を結ぶ路線',
            ko: '소부선',
            zh_Hant: '總武線',
          },
        },
        distractors: [
          {
            written: '東武線',
            reading: 'とうぶせん',
            speech: 'とーぶせん',
            meanings: {
              en: 'Tobu Line',
              ja: '浅草から日光などへ行く私鉄',
              ko: '도부선',
              zh_Hant: '東武線',
            },
          },
          {
            written: '西武線',
            reading: 'せいぶせん',
            speech: 'せーぶせん',
            meanings: {
              en: 'Seibu Line',
              ja: '池袋から所沢などへ行く私鉄',
              ko: '세이부선',
              zh_Hant: '西武線',
            },
          },
        ],
      },
    ],
  },
  {
    slug: 'limited-express',
    place: 'station',
    title: {
      en: 'Before you board',
      ja: '乗る前の案内',
      ko: '승차 전 안내',
      zh_Hant: '乘車須知',
    },
    lines: [
      {
        written: '9時30分発の特急、関西空港行きは、9両編成でまいります。',
        reading:
          'くじさんじゅっぷんはつのとっきゅう、かんさいくうこうゆきは、きゅうりょうへんせいでまいります。',
        speech:
          "く'じ さんじゅっぷ'んはつの とっきゅー、かんさいくーこーゆきわ、きゅーりょーへ'んせーで まいりま'す。",
        meanings: {
          en: 'The 9:30 limited express for Kansai Airport has nine cars.',
          ja: '9時30分に出る関西空港行きの特急は、車両が9つあります。',
          ko: '9시 30분발 간사이 공항행 특급은 9량 편성입니다.',
          zh_Hant: '9點30分開往關西機場的特急列車共有9節車廂。',
        },
      },
      {
        written: 'グリーン車は1号車、自由席は5号車です。',
        reading: 'グリーンしゃはいちごうしゃ、じゆうせきはごごうしゃです。',
        speech:
          "ぐり'ーんしゃわ いちご'ーしゃ、じゆ'ーせきわ ごご'ーしゃです。",
        meanings: {
          en: 'The Green Car is car 1, and the non-reserved seats are in car 5.',
          ja: '特別な席は1号車、予約がいらない席は5号車にあります。',
          ko: '그린차(특실)는 1호차, 자유석은 5호차입니다.',
          zh_Hant: '綠色車廂是第1車廂，自由座在第5車廂。',
        },
      },
      {
        written: 'ご乗車には、乗車券のほかに、特急券が必要です。',
        reading:
          'ごじょうしゃには、じょうしゃけんのほかに、とっきゅうけんがひつようです。',
        speech:
          "ごじょーしゃに'わ、じょーしゃ'けんの ほかに、とっきゅ'ーけんが ひつよーで'す。",
        meanings: {
          en: 'To board, you need a limited express ticket as well as your fare ticket.',
          ja: '乗るときは、ふつうのきっぷと特急のきっぷがいります。',
          ko: '승차하시려면 승차권 외에 특급권이 필요합니다.',
          zh_Hant: '搭乘時除了車票之外，還需要特急券。',
        },
      },
    ],
    slots: [
      {
        key: 'time',
        label: {
          en: 'Departure time',
          ja: '発車の時刻',
          ko: '출발 시각',
          zh_Hant: '發車時間',
        },
        line: 0,
        answer: {
          written: '9時30分',
          reading: 'くじさんじゅっぷん',
          speech: "く'じ さんじゅ'っぷん",
          meanings: {
            en: '9:30',
            ja: '9時を30分すぎた時刻',
            ko: '9시 30분',
            zh_Hant: '9點30分',
          },
        },
        distractors: [
          {
            written: '6時30分',
            reading: 'ろくじさんじゅっぷん',
            speech: "ろく'じ さんじゅ'っぷん",
            meanings: {
              en: '6:30',
              ja: '6時を30分すぎた時刻',
              ko: '6시 30분',
              zh_Hant: '6點30分',
            },
          },
          {
            written: '9時13分',
            reading: 'くじじゅうさんぷん',
            speech: "く'じ じゅ'ーさんぷん",
            meanings: {
              en: '9:13',
              ja: '9時を13分すぎた時刻',
              ko: '9시 13분',
              zh_Hant: '9點13分',
            },
          },
        ],
      },
      {
        key: 'destination',
        label: {
          en: 'Destination of the train',
          ja: '電車の行き先',
          ko: '열차의 행선지',
          zh_Hant: '列車的終點',
        },
        line: 0,
        answer: {
          written: '関西空港',
          reading: 'かんさいくうこう',
          speech: "かんさいく'ーこー",
          meanings: {
            en: 'Kansai Airport',
            ja: '大阪の海の上にある空港',
            ko: '간사이 공항',
            zh_Hant: '關西機場',
          },
        },
        distractors: [
          {
            written: '仙台空港',
            reading: 'せんだいくうこう',
            speech: "せんだいく'ーこー",
            meanings: {
              en: 'Sendai Airport',
              ja: '宮城県にある空港',
              ko: '센다이 공항',
              zh_Hant: '仙台機場',
            },
          },
          {
            written: '成田空港',
            reading: 'なりたくうこう',
            speech: "なりたく'ーこー",
            meanings: {
              en: 'Narita Airport',
              ja: '千葉県にある空港',
              ko: '나리타 공항',
              zh_Hant: '成田機場',
            },
          },
        ],
      },
      {
        key: 'car',
        label: {
          en: 'Non-reserved car',
          ja: '自由席の車両',
          ko: '자유석 차량',
          zh_Hant: '自由座車廂',
        },
        line: 1,
        answer: {
          written: '5号車',
          reading: 'ごごうしゃ',
          speech: "ごご'ーしゃ",
          meanings: {
            en: 'car 5',
            ja: '5番の車両',
            ko: '5호차',
            zh_Hant: '第5車廂',
          },
        },
        distractors: [
          {
            written: '1号車',
            reading: 'いちごうしゃ',
            speech: "いちご'ーしゃ",
            meanings: {
              en: 'car 1',
              ja: '1番の車両',
              ko: '1호차',
              zh_Hant: '第1車廂',
            },
          },
          {
            written: '9号車',
            reading: 'きゅうごうしゃ',
            speech: "きゅーご'ーしゃ",
            meanings: {
              en: 'car 9',
              ja: '9番の車両',
              ko: '9호차',
              zh_Hant: '第9車廂',
            },
          },
        ],
      },
      {
        key: 'ticket',
        label: {
          en: 'Extra ticket needed',
          ja: '追加で必要なきっぷ',
          ko: '추가로 필요한 표',
          zh_Hant: '需要加購的票',
        },
        line: 2,
        answer: {
          written: '特急券',
          reading: 'とっきゅうけん',
          speech: "とっきゅ'ーけん",
          meanings: {
            en: 'limited express ticket',
            ja: '特急に乗るためのきっぷ',
            ko: '특급권',
            zh_Hant: '特急券',
          },
        },
        distractors: [
          {
            written: '定期券',
            reading: 'ていきけん',
            speech: "てーき'けん",
            meanings: {
              en: 'commuter pass',
              ja: '決まった期間、何度も乗れるきっぷ',
              ko: '정기권',
              zh_Hant: '定期票',
            },
          },
          {
            written: '入場券',
            reading: 'にゅうじょうけん',
            speech: "にゅーじょ'ーけん",
            meanings: {
              en: 'platform ticket',
              ja: '駅の中に入るだけのきっぷ',
              ko: '입장권',
              zh_Hant: '月台票',
            },
          },
        ],
      },
    ],
  },
  {
    slug: 'breakfast',
    place: 'hotel',
    title: {
      en: 'Breakfast',
      ja: '朝食の案内',
      ko: '조식 안내',
      zh_Hant: '早餐資訊',
    },
    lines: [
      {
        written: 'ご宿泊のお客様に、ご朝食のご案内をいたします。',
        reading:
          'ごしゅくはくのおきゃくさまに、ごちょうしょくのごあんないをいたします。',
        speech:
          "ごしゅくはくの おきゃくさ'まに、ごちょーしょくの ごあんな'いお いたしま'す。",
        meanings: {
          en: 'Here is some information about breakfast for our guests.',
          ja: 'とまっているみなさんに、朝ご飯のお知らせです。',
          ko: '투숙객 여러분께 조식을 안내해 드립니다.',
          zh_Hant: '各位住宿的貴賓，以下為您說明早餐資訊。',
        },
      },
      {
        written: '会場は、2階のレストランでございます。',
        reading: 'かいじょうは、にかいのレストランでございます。',
        speech: "かいじょーわ、にかいの れ'すとらんで ございま'す。",
        meanings: {
          en: 'It is served in the restaurant on the 2nd floor.',
          ja: '場所は2階のレストランです。',
          ko: '장소는 2층 레스토랑입니다.',
          zh_Hant: '用餐地點在2樓的餐廳。',
        },
      },
      {
        written: 'お時間は、6時半から9時半までとなっております。',
        reading: 'おじかんは、ろくじはんからくじはんまでとなっております。',
        speech:
          "おじ'かんわ、ろくじは'んから くじは'んまでと な'って おりま'す。",
        meanings: {
          en: 'The hours are 6:30 to 9:30.',
          ja: '6時半に始まって、9時半に終わります。',
          ko: '시간은 6시 반부터 9시 반까지입니다.',
          zh_Hant: '供應時間是6點半到9點半。',
        },
      },
      {
        written: '朝食券はございませんので、ルームキーをお持ちください。',
        reading:
          'ちょうしょくけんはございませんので、ルームキーをおもちください。',
        speech:
          "ちょーしょく'けんわ ございませ'んので、るーむき'ーお おもちくださ'い。",
        meanings: {
          en: 'There are no breakfast vouchers, so please bring your room key.',
          ja: '朝ご飯の券はないので、部屋のかぎを持ってきてください。',
          ko: '조식권은 따로 없으니 객실 열쇠를 지참해 주십시오.',
          zh_Hant: '本飯店不使用早餐券，請攜帶您的房間鑰匙。',
        },
      },
    ],
    slots: [
      {
        key: 'floor',
        label: {
          en: 'Floor where breakfast is served',
          ja: '朝食の会場の階',
          ko: '조식 장소가 있는 층',
          zh_Hant: '早餐地點的樓層',
        },
        line: 1,
        answer: {
          written: '2階',
          reading: 'にかい',
          speech: 'にかい',
          meanings: {
            en: '2nd floor',
            ja: '2番目のフロア',
            ko: '2층',
            zh_Hant: '2樓',
          },
        },
        distractors: [
          {
            written: '5階',
            reading: 'ごかい',
            speech: 'ごかい',
            meanings: {
              en: '5th floor',
              ja: '5番目のフロア',
              ko: '5층',
              zh_Hant: '5樓',
            },
          },
          {
            written: '12階',
            reading: 'じゅうにかい',
            speech: 'じゅーにかい',
            meanings: {
              en: '12th floor',
              ja: '12番目のフロア',
              ko: '12층',
              zh_Hant: '12樓',
            },
          },
        ],
      },
      {
        key: 'start',
        label: {
          en: 'When breakfast starts',
          ja: '朝食が始まる時刻',
          ko: '조식 시작 시각',
          zh_Hant: '早餐開始的時間',
        },
        line: 2,
        answer: {
          written: '6時半',
          reading: 'ろくじはん',
          speech: "ろくじは'ん",
          meanings: {
            en: '6:30',
            ja: '6時30分',
            ko: '6시 반',
            zh_Hant: '6點半',
          },
        },
        distractors: [
          {
            written: '9時半',
            reading: 'くじはん',
            speech: "くじは'ん",
            meanings: {
              en: '9:30',
              ja: '9時30分',
              ko: '9시 반',
              zh_Hant: '9點半',
            },
          },
          {
            written: '7時半',
            reading: 'しちじはん',
            speech: "しちじは'ん",
            meanings: {
              en: '7:30',
              ja: '7時30分',
              ko: '7시 반',
              zh_Hant: '7點半',
            },
          },
        ],
      },
      {
        key: 'bring',
        label: {
          en: 'What to bring to breakfast',
          ja: '朝食に持っていくもの',
          ko: '조식 때 가져갈 것',
          zh_Hant: '吃早餐要帶的東西',
        },
        line: 3,
        answer: {
          written: 'ルームキー',
          reading: 'ルームキー',
          speech: "るーむき'ー",
          meanings: {
            en: 'room key',
            ja: '部屋のかぎ',
            ko: '객실 열쇠',
            zh_Hant: '房間鑰匙',
          },
        },
        distractors: [
          {
            written: '朝食券',
            reading: 'ちょうしょくけん',
            speech: "ちょーしょく'けん",
            meanings: {
              en: 'breakfast voucher',
              ja: '朝ご飯のチケット',
              ko: '조식권',
              zh_Hant: '早餐券',
            },
          },
          {
            written: '駐車券',
            reading: 'ちゅうしゃけん',
            speech: "ちゅーしゃ'けん",
            meanings: {
              en: 'parking ticket',
              ja: '車を止めるときのチケット',
              ko: '주차권',
              zh_Hant: '停車券',
            },
          },
        ],
      },
    ],
  },
  {
    slug: 'public-bath',
    place: 'hotel',
    title: {
      en: 'The public bath',
      ja: '大浴場の案内',
      ko: '대욕장 안내',
      zh_Hant: '大浴場資訊',
    },
    lines: [
      {
        written: '大浴場は、本館の7階にございます。',
        reading: 'だいよくじょうは、ほんかんのななかいにございます。',
        speech: "だいよ'くじょーわ、ほ'んかんの ななかいに ございま'す。",
        meanings: {
          en: 'The public bath is on the 7th floor of the main building.',
          ja: '大きいおふろは、本館の7階にあります。',
          ko: '대욕장은 본관 7층에 있습니다.',
          zh_Hant: '大浴場位於本館7樓。',
        },
      },
      {
        written: '夜は11時まで、朝は5時からご利用いただけます。',
        reading: 'よるはじゅういちじまで、あさはごじからごりよういただけます。',
        speech:
          "よ'るわ じゅーいち'じまで、あ'さわ ご'じから ごりよー いただけま'す。",
        meanings: {
          en: 'It is open until 11 at night, and from 5 in the morning.',
          ja: '夜は11時に閉まって、朝は5時に開きます。',
          ko: '밤에는 11시까지, 아침에는 5시부터 이용하실 수 있습니다.',
          zh_Hant: '晚上開放到11點，早上從5點開始開放。',
        },
      },
      {
        written:
          'シャンプーは備え付けがございますが、タオルはお部屋からお持ちください。',
        reading:
          'シャンプーはそなえつけがございますが、タオルはおへやからおもちください。',
        speech:
          "しゃ'んぷーわ そなえつけが ございま'すが、た'おるわ おへやから おもちくださ'い。",
        meanings: {
          en: 'Shampoo is provided, but please bring a towel from your room.',
          ja: 'シャンプーは置いてありますが、タオルは部屋から持ってきてください。',
          ko: '샴푸는 비치되어 있으나 수건은 객실에서 가져와 주십시오.',
          zh_Hant: '現場備有洗髮精，毛巾請從客房自行攜帶。',
        },
      },
    ],
    slots: [
      {
        key: 'building',
        label: {
          en: 'Building with the bath',
          ja: 'おふろがある建物',
          ko: '대욕장이 있는 건물',
          zh_Hant: '大浴場所在的館別',
        },
        line: 0,
        answer: {
          written: '本館',
          reading: 'ほんかん',
          speech: "ほ'んかん",
          meanings: {
            en: 'main building',
            ja: '中心になる建物',
            ko: '본관',
            zh_Hant: '本館',
          },
        },
        distractors: [
          {
            written: '新館',
            reading: 'しんかん',
            speech: 'しんかん',
            meanings: {
              en: 'new building',
              ja: '新しい建物',
              ko: '신관',
              zh_Hant: '新館',
            },
          },
          {
            written: '別館',
            reading: 'べっかん',
            speech: 'べっかん',
            meanings: {
              en: 'annex',
              ja: 'はなれたところにある建物',
              ko: '별관',
              zh_Hant: '別館',
            },
          },
        ],
      },
      {
        key: 'floor',
        label: {
          en: 'Floor of the bath',
          ja: 'おふろがある階',
          ko: '대욕장이 있는 층',
          zh_Hant: '大浴場所在的樓層',
        },
        line: 0,
        answer: {
          written: '7階',
          reading: 'ななかい',
          speech: 'ななかい',
          meanings: {
            en: '7th floor',
            ja: '7番目のフロア',
            ko: '7층',
            zh_Hant: '7樓',
          },
        },
        distractors: [
          {
            written: '8階',
            reading: 'はちかい',
            speech: 'はちかい',
            meanings: {
              en: '8th floor',
              ja: '8番目のフロア',
              ko: '8층',
              zh_Hant: '8樓',
            },
          },
          {
            written: '1階',
            reading: 'いっかい',
            speech: 'いっかい',
            meanings: {
              en: '1st floor',
              ja: '1番目のフロア',
              ko: '1층',
              zh_Hant: '1樓',
            },
          },
        ],
      },
      {
        key: 'closing',
        label: {
          en: 'When the bath closes',
          ja: 'おふろが閉まる時刻',
          ko: '대욕장 마감 시각',
          zh_Hant: '大浴場關閉的時間',
        },
        line: 1,
        answer: {
          written: '11時',
          reading: 'じゅういちじ',
          speech: "じゅーいち'じ",
          meanings: {
            en: "11 o'clock",
            ja: '11時ちょうど',
            ko: '11시',
            zh_Hant: '11點',
          },
        },
        distractors: [
          {
            written: '5時',
            reading: 'ごじ',
            speech: "ご'じ",
            meanings: {
              en: "5 o'clock",
              ja: '5時ちょうど',
              ko: '5시',
              zh_Hant: '5點',
            },
          },
          {
            written: '12時',
            reading: 'じゅうにじ',
            speech: "じゅーに'じ",
            meanings: {
              en: "12 o'clock",
              ja: '12時ちょうど',
              ko: '12시',
              zh_Hant: '12點',
            },
          },
        ],
      },
      {
        key: 'bring',
        label: {
          en: 'What to bring to the bath',
          ja: 'おふろに持っていくもの',
          ko: '대욕장에 가져갈 것',
          zh_Hant: '去大浴場要帶的東西',
        },
        line: 2,
        answer: {
          written: 'タオル',
          reading: 'タオル',
          speech: "た'おる",
          meanings: {
            en: 'towel',
            ja: '体をふく布',
            ko: '수건',
            zh_Hant: '毛巾',
          },
        },
        distractors: [
          {
            written: 'シャンプー',
            reading: 'シャンプー',
            speech: "しゃ'んぷー",
            meanings: {
              en: 'shampoo',
              ja: 'かみを洗うもの',
              ko: '샴푸',
              zh_Hant: '洗髮精',
            },
          },
          {
            written: '浴衣',
            reading: 'ゆかた',
            speech: 'ゆかた',
            meanings: {
              en: 'yukata robe',
              ja: 'うすい着物',
              ko: '유카타',
              zh_Hant: '浴衣',
            },
          },
        ],
      },
    ],
  },
  {
    slug: 'shuttle-bus',
    place: 'hotel',
    title: {
      en: 'The shuttle bus',
      ja: '送迎バスの案内',
      ko: '셔틀버스 안내',
      zh_Hant: '接駁車資訊',
    },
    lines: [
      {
        written: 'ロビーでお待ちのお客様に、ご案内いたします。',
        reading: 'ロビーでおまちのおきゃくさまに、ごあんないいたします。',
        speech: "ろ'びーで おまちの おきゃくさ'まに、ごあんな'い いたしま'す。",
        meanings: {
          en: 'Attention, guests waiting in the lobby.',
          ja: 'ロビーで待っているみなさんにお知らせです。',
          ko: '로비에서 기다리시는 고객님께 안내 말씀 드립니다.',
          zh_Hant: '在大廳等候的貴賓請注意。',
        },
      },
      {
        written: '羽田空港行きの無料送迎バスは、8時10分に出発いたします。',
        reading:
          'はねだくうこうゆきのむりょうそうげいバスは、はちじじゅっぷんにしゅっぱついたします。',
        speech:
          "はねだくーこーゆきの むりょー そーげーば'すわ、はち'じ じゅ'っぷんに しゅっぱつ いたしま'す。",
        meanings: {
          en: 'The free shuttle bus to Haneda Airport leaves at 8:10.',
          ja: '羽田空港へ行く無料のバスは、8時10分に出ます。',
          ko: '하네다 공항행 무료 셔틀버스는 8시 10분에 출발합니다.',
          zh_Hant: '開往羽田機場的免費接駁車將於8點10分出發。',
        },
      },
      {
        written:
          'ご利用のお客様は、フロントでチェックアウトをお済ませのうえ、正面玄関にお集まりください。',
        reading:
          'ごりようのおきゃくさまは、フロントでチェックアウトをおすませのうえ、しょうめんげんかんにおあつまりください。',
        speech:
          "ごりよーの おきゃくさ'まわ、ふろんとで ちぇっくあ'うとお おすませの うえ'、しょーめんげ'んかんに おあつまりくださ'い。",
        meanings: {
          en: 'If you are taking it, please check out at the front desk and then gather at the main entrance.',
          ja: '乗る人は、フロントでチェックアウトをしてから、正面の入口に来てください。',
          ko: '이용하실 분은 프런트에서 체크아웃을 마치신 후 정문 현관에 모여 주십시오.',
          zh_Hant: '搭乘的貴賓請先至櫃檯辦理退房，再到正門集合。',
        },
      },
    ],
    slots: [
      {
        key: 'destination',
        label: {
          en: 'Destination of the bus',
          ja: 'バスの行き先',
          ko: '버스의 행선지',
          zh_Hant: '接駁車的目的地',
        },
        line: 1,
        answer: {
          written: '羽田空港',
          reading: 'はねだくうこう',
          speech: "はねだく'ーこー",
          meanings: {
            en: 'Haneda Airport',
            ja: '東京の大田区にある空港',
            ko: '하네다 공항',
            zh_Hant: '羽田機場',
          },
        },
        distractors: [
          {
            written: '成田空港',
            reading: 'なりたくうこう',
            speech: "なりたく'ーこー",
            meanings: {
              en: 'Narita Airport',
              ja: '千葉県にある空港',
              ko: '나리타 공항',
              zh_Hant: '成田機場',
            },
          },
          {
            written: '品川駅',
            reading: 'しながわえき',
            speech: "しながわ'えき",
            meanings: {
              en: 'Shinagawa Station',
              ja: '東京の南にある大きな駅',
              ko: '시나가와역',
              zh_Hant: '品川站',
            },
          },
        ],
      },
      {
        key: 'time',
        label: {
          en: 'Departure time',
          ja: '出発の時刻',
          ko: '출발 시각',
          zh_Hant: '出發時間',
        },
        line: 1,
        answer: {
          written: '8時10分',
          reading: 'はちじじゅっぷん',
          speech: "はち'じ じゅ'っぷん",
          meanings: {
            en: '8:10',
            ja: '8時を10分すぎた時刻',
            ko: '8시 10분',
            zh_Hant: '8點10分',
          },
        },
        distractors: [
          {
            written: '1時10分',
            reading: 'いちじじゅっぷん',
            speech: "いち'じ じゅ'っぷん",
            meanings: {
              en: '1:10',
              ja: '1時を10分すぎた時刻',
              ko: '1시 10분',
              zh_Hant: '1點10分',
            },
          },
          {
            written: '8時20分',
            reading: 'はちじにじゅっぷん',
            speech: "はち'じ にじゅ'っぷん",
            meanings: {
              en: '8:20',
              ja: '8時を20分すぎた時刻',
              ko: '8시 20분',
              zh_Hant: '8點20分',
            },
          },
        ],
      },
      {
        key: 'meeting-point',
        label: {
          en: 'Where to gather',
          ja: '集まる場所',
          ko: '모이는 곳',
          zh_Hant: '集合地點',
        },
        line: 2,
        answer: {
          written: '正面玄関',
          reading: 'しょうめんげんかん',
          speech: "しょーめんげ'んかん",
          meanings: {
            en: 'main entrance',
            ja: '建物の表の入口',
            ko: '정문 현관',
            zh_Hant: '正門',
          },
        },
        distractors: [
          {
            written: 'フロント',
            reading: 'フロント',
            speech: 'ふろんと',
            meanings: {
              en: 'front desk',
              ja: 'ホテルの受付',
              ko: '프런트',
              zh_Hant: '櫃檯',
            },
          },
          {
            written: 'ロビー',
            reading: 'ロビー',
            speech: "ろ'びー",
            meanings: {
              en: 'lobby',
              ja: '入口の近くの広い場所',
              ko: '로비',
              zh_Hant: '大廳',
            },
          },
        ],
      },
    ],
  },
  {
    slug: 'inspection',
    place: 'hotel',
    title: {
      en: 'A maintenance notice',
      ja: '点検のお知らせ',
      ko: '점검 안내',
      zh_Hant: '檢修通知',
    },
    lines: [
      {
        written: 'ご宿泊のお客様に、お知らせいたします。',
        reading: 'ごしゅくはくのおきゃくさまに、おしらせいたします。',
        speech: "ごしゅくはくの おきゃくさ'まに、おしらせ いたしま'す。",
        meanings: {
          en: 'Attention, hotel guests.',
          ja: 'とまっているみなさんにお知らせです。',
          ko: '투숙객 여러분께 안내 말씀 드립니다.',
          zh_Hant: '各位住宿的貴賓請注意。',
        },
      },
      {
        written: '今週の木曜日、午後1時から、エレベーターの点検を行います。',
        reading:
          'こんしゅうのもくようび、ごごいちじから、エレベーターのてんけんをおこないます。',
        speech:
          "こんしゅーの もくよ'ーび、ご'ご いち'じから、えれべ'ーたーの てんけんお おこないま'す。",
        meanings: {
          en: 'The elevators will be inspected this Thursday from 1 p.m.',
          ja: '今週の木曜日の午後1時から、エレベーターを調べます。',
          ko: '이번 주 목요일 오후 1시부터 엘리베이터 점검을 실시합니다.',
          zh_Hant: '本週四下午1點起將進行電梯檢修。',
        },
      },
      {
        written: '午後3時までは、エスカレーターか階段をご利用ください。',
        reading:
          'ごごさんじまでは、エスカレーターかかいだんをごりようください。',
        speech:
          "ご'ご さ'んじまでわ、えすかれ'ーたーか かいだんお ごりよーくださ'い。",
        meanings: {
          en: 'Until 3 p.m., please use the escalators or the stairs.',
          ja: '午後3時までは、エスカレーターか階段を使ってください。',
          ko: '오후 3시까지는 에스컬레이터나 계단을 이용해 주십시오.',
          zh_Hant: '下午3點以前，請改搭手扶梯或走樓梯。',
        },
      },
      {
        written: 'ご不明な点は、内線9番までお問い合わせください。',
        reading:
          'ごふめいなてんは、ないせんきゅうばんまでおといあわせください。',
        speech:
          "ごふめーな てんわ、ないせん きゅ'ーばんまで おといあわせくださ'い。",
        meanings: {
          en: 'If you have any questions, please call extension 9.',
          ja: 'わからないことは、部屋の電話で9番に聞いてください。',
          ko: '궁금하신 점은 내선 9번으로 문의해 주십시오.',
          zh_Hant: '如有疑問，請撥分機9洽詢。',
        },
      },
    ],
    slots: [
      {
        key: 'day',
        label: {
          en: 'Day of the inspection',
          ja: '点検の曜日',
          ko: '점검 요일',
          zh_Hant: '檢修日',
        },
        line: 1,
        answer: {
          written: '木曜日',
          reading: 'もくようび',
          speech: "もくよ'ーび",
          meanings: {
            en: 'Thursday',
            ja: '水曜日の次の日',
            ko: '목요일',
            zh_Hant: '星期四',
          },
        },
        distractors: [
          {
            written: '土曜日',
            reading: 'どようび',
            speech: "どよ'ーび",
            meanings: {
              en: 'Saturday',
              ja: '金曜日の次の日',
              ko: '토요일',
              zh_Hant: '星期六',
            },
          },
          {
            written: '月曜日',
            reading: 'げつようび',
            speech: "げつよ'ーび",
            meanings: {
              en: 'Monday',
              ja: '日曜日の次の日',
              ko: '월요일',
              zh_Hant: '星期一',
            },
          },
        ],
      },
      {
        key: 'start',
        label: {
          en: 'When the inspection starts',
          ja: '点検が始まる時刻',
          ko: '점검 시작 시각',
          zh_Hant: '檢修開始的時間',
        },
        line: 1,
        answer: {
          written: '午後1時',
          reading: 'ごごいちじ',
          speech: "ご'ご いち'じ",
          meanings: {
            en: '1 p.m.',
            ja: '13時',
            ko: '오후 1시',
            zh_Hant: '下午1點',
          },
        },
        distractors: [
          {
            written: '午後3時',
            reading: 'ごごさんじ',
            speech: "ご'ご さ'んじ",
            meanings: {
              en: '3 p.m.',
              ja: '15時',
              ko: '오후 3시',
              zh_Hant: '下午3點',
            },
          },
          {
            written: '午後7時',
            reading: 'ごごしちじ',
            speech: "ご'ご しち'じ",
            meanings: {
              en: '7 p.m.',
              ja: '19時',
              ko: '오후 7시',
              zh_Hant: '晚上7點',
            },
          },
        ],
      },
      {
        key: 'equipment',
        label: {
          en: 'What is inspected',
          ja: '点検するもの',
          ko: '점검 대상',
          zh_Hant: '檢修項目',
        },
        line: 1,
        answer: {
          written: 'エレベーター',
          reading: 'エレベーター',
          speech: "えれべ'ーたー",
          meanings: {
            en: 'elevator',
            ja: '人を上や下の階へ運ぶ箱',
            ko: '엘리베이터',
            zh_Hant: '電梯',
          },
        },
        distractors: [
          {
            written: 'エスカレーター',
            reading: 'エスカレーター',
            speech: "えすかれ'ーたー",
            meanings: {
              en: 'escalator',
              ja: '動く階段',
              ko: '에스컬레이터',
              zh_Hant: '手扶梯',
            },
          },
          {
            written: 'エアコン',
            reading: 'エアコン',
            speech: 'えあこん',
            meanings: {
              en: 'air conditioner',
              ja: '部屋の温度を変える機械',
              ko: '에어컨',
              zh_Hant: '空調',
            },
          },
        ],
      },
      {
        key: 'extension',
        label: {
          en: 'Extension to call',
          ja: '内線の番号',
          ko: '내선 번호',
          zh_Hant: '分機號碼',
        },
        line: 3,
        answer: {
          written: '9番',
          reading: 'きゅうばん',
          speech: "きゅ'ーばん",
          meanings: {
            en: 'number 9',
            ja: '番号の9',
            ko: '9번',
            zh_Hant: '9號',
          },
        },
        distractors: [
          {
            written: '10番',
            reading: 'じゅうばん',
            speech: "じゅ'ーばん",
            meanings: {
              en: 'number 10',
              ja: '番号の10',
              ko: '10번',
              zh_Hant: '10號',
            },
          },
          {
            written: '6番',
            reading: 'ろくばん',
            speech: "ろく'ばん",
            meanings: {
              en: 'number 6',
              ja: '番号の6',
              ko: '6번',
              zh_Hant: '6號',
            },
          },
        ],
      },
    ],
  },
]
