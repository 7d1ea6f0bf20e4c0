import { around } from './flowers';
import { HEIGHT, WIDTH } from './scenery/lights';
import { box, dot, faded, line, placed, ring, tag, type Drawing } from './svg';

const PAPERS = {
  license: {
    title: 'Captain’s License',
    ink: '#1b3556',
    fields: ['Name', 'Reference number', 'Endorsement', 'Expires'],
  },
  certificate: {
    title: 'Certificate of Insurance',
    ink: '#14606e',
    fields: ['Insured', 'Policy number', 'Coverage', 'Expires'],
  },
};

export type Paper = keyof typeof PAPERS;

const words = (text: string, x: number, y: number, size: number, fill: string, anchor = 'middle') =>
  tag(
    'text',
    { x, y, fill, 'font-size': size, 'font-family': 'Georgia, serif', 'text-anchor': anchor },
    text,
  );

export function samplePaper(paper: Paper): Drawing {
  const { title, ink, fields } = PAPERS[paper];
  return [
    box(0, 0, WIDTH, HEIGHT, '#fbf7ec'),
    line('M40 40H1160V760H40z', ink, 8),
    line('M58 58H1142V742H58z', '#a97e2f', 2),
    words(title, 600, 170, 58, ink),
    words('A sample. It is not valid for any purpose.', 600, 226, 27, '#46617c'),
    fields.map((field, index) =>
      placed(
        { x: 150, y: 350 + index * 92 },
        words(field, 0, 0, 26, ink, 'start'),
        line('M270 4H660', ink, 1.5, 0.5),
      ),
    ),
    placed(
      { x: 970, y: 570 },
      around(24, 82, () => dot(0, 0, 13, '#d9b46a')),
      dot(0, 0, 84, '#d9b46a'),
      line(`${ring(0, 0, 68)}${ring(0, -36, 8)}M0-28V42M-18-14h36M-36 14q8 28 36 28t36-28`, '#8a6420', 4),
    ),
    faded(0.2, placed({ x: 600, y: 520, turn: -14 }, words('SAMPLE', 0, 0, 170, '#a3403a'))),
  ];
}
