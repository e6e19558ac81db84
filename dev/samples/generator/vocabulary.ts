/** A sentence is one opening followed by one ending. */
export interface Vocabulary {
  openings: string[];
  endings: string[];
  sentenceSeparator: string;
  memos: string[];
  nameStarts: string[];
  nameEnds: string[];
}

export const ENGLISH: Vocabulary = {
  openings: [
    'The first ferry of the morning ',
    'That little bakery by the station ',
    'My grandmother’s soup recipe ',
    'The coast path in November ',
    'A second-hand film camera ',
    'The reading room on the top floor ',
    'Coffee on the night train ',
    'Our tiny balcony garden ',
    'The old map in the hallway ',
    'A long walk without a phone ',
    'The Saturday flower market ',
    'This year’s first snow ',
  ],
  endings: [
    'is still the best thing about this town.',
    'deserves far more attention than it gets.',
    'turned an ordinary week around.',
    'was worth getting up at five for.',
    'has taught me to slow down.',
    'looks different every time I come back.',
    'is the reason I missed my stop.',
    'will be in next month’s newsletter.',
    'never photographs as well as it should.',
    'made three strangers start talking.',
  ],
  sentenceSeparator: ' ',
  memos: ['Read again before the trip.', 'Try this at the weekend.', 'Send to Mum.', 'Gift idea'],
  nameStarts: ['Amber ', 'Northern ', 'Paper ', 'Quiet ', 'Copper ', 'Sunday ', 'Little ', 'Wild '],
  nameEnds: ['Atlas', 'Kitchen', 'Notebook', 'Lantern', 'Orchard', 'Studio', 'Signal', 'Almanac'],
};

export const JAPANESE: Vocabulary = {
  openings: [
    '駅前の小さなパン屋は',
    '朝いちばんのフェリーは',
    '祖母の味噌汁のレシピは',
    '十一月の海沿いの道は',
    '中古のフィルムカメラは',
    '図書館の窓際の席は',
    '夜行列車で飲むコーヒーは',
    'ベランダのミニトマトは',
    '商店街のラーメン屋は',
    '今年はじめての雪は',
  ],
  endings: [
    'やっぱりこの町でいちばん好きです。',
    'もっと知られてもいいと思う。',
    '早起きするだけの価値がありました。',
    '見るたびに印象が変わります。',
    '写真ではなかなか伝わらない。',
    '来月の記事でくわしく紹介します。',
    '一週間の疲れを忘れさせてくれる。',
    '何年たっても思い出しそう。',
  ],
  sentenceSeparator: '',
  memos: ['旅行の前にもう一度読む', '週末に試す', '母に送る', 'プレゼント候補'],
  nameStarts: ['ひだまり', 'あおぞら', '月見', 'こもれび', '海辺の', '路地裏', 'まちかど', '星空'],
  nameEnds: ['食堂', '写真館', '日記', '書店', '喫茶', '工房', '通信', '散歩'],
};
