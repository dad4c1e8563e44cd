import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme';

export type TextMark = Schemas['TextSpan'] & { tone: Tone };

interface TextSegment {
  content: string;
  /** Undefined outside every mark. */
  tone: Tone | undefined;
}

/** Splits `text` at the ends of `marks`. Where marks overlap, `danger` wins, then the first. */
export function splitMarkedText(text: string, marks: readonly TextMark[]): TextSegment[] {
  const offsets = new Set([0, ...marks.flatMap(({ start, end }) => [start, end])]);
  const starts = [...offsets].filter((offset) => offset < text.length).sort((a, b) => a - b);

  return starts.map((start, index) => {
    const tones = marks
      .filter((mark) => mark.start <= start && start < mark.end)
      .map((mark) => mark.tone);
    return {
      content: text.slice(start, starts[index + 1]),
      tone: tones.includes('danger') ? 'danger' : tones[0],
    };
  });
}
