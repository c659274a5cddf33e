import type { Draft } from '../../src/types/project';

type SampleBook = Pick<Draft, 'projectId' | 'title' | 'body'> &
  Partial<Draft> & { readonly pictureDescription?: string };

/** In Home's order. */
export const SAMPLE_BOOKS: readonly SampleBook[] = [
  {
    projectId: '5a3b1e00-0000-4000-8000-000000000001',
    title: '{月夜|つきよ}のささぶね',
    direction: 'vertical',
    pictureDescription: '月に照らされた川を、ささぶねが流れている絵',
    body: [
      '　{山|やま}のふもとに、{小|ちい}さな{川|かわ}がありました。',
      '　ある{夜|よる}、きつねの{子|こ}が、ささの{葉|は}でふねを{作|つく}りました。',
      '「おーい、どこまで{行|い}くの？」',
      '　ふねは、くるっと{回|まわ}って{答|こた}えました。',
      '「ずうっと{先|さき}の、{湖|みずうみ}まで……。」',
      '　きつねの{子|こ}は、しっぽをふって{見送|みおく}りました。お{月|つき}さまも、ゆっくりついていきました。',
    ].join('\n'),
  },
  {
    projectId: '5a3b1e00-0000-4000-8000-000000000002',
    title: 'The Leaf Boat',
    pictureDescription: 'A leaf boat on a river under the moon',
    body: [
      'One night, a young fox made a boat from a leaf. She set it on the river.',
      '“Where are you going?” she called. The boat spun around once. “All the way to the lake!” it said.',
      'The fox waved her tail. The moon went along to light the way.',
    ].join('\n'),
  },
  {
    projectId: '5a3b1e00-0000-4000-8000-000000000003',
    title: 'あさの　したく',
    splitOnSpace: true,
    body: [
      'あさ　おきたら、　かおを　あらいます。',
      'ごはんを　たべて、　はを　みがきます。',
      'ぼうしを　かぶって、　いってきます。',
    ].join('\n'),
  },
];
