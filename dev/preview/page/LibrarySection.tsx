import Layers from 'lucide-react-native/icons/layers';

import type { PhoneSetup } from '../phoneSetup';
import { Section } from './controls';

const AGE_IN_DAYS = 200;

const RESETS: { label: string; setup: PhoneSetup }[] = [
  { label: 'Empty', setup: { library: 'empty' } },
  { label: 'Samples', setup: { library: 'samples' } },
  { label: '30 posts', setup: { library: 30 } },
  { label: '10,000 posts', setup: { library: 10_000, isPro: true } },
];

interface LibrarySectionProps {
  onReset(setup: PhoneSetup): void;
  onAgePosts(dayCount: number): void;
}

export function LibrarySection({ onReset, onAgePosts }: LibrarySectionProps) {
  return (
    <Section icon={Layers} title="Library">
      <p className="hint">Start again from a fresh install with:</p>
      <div className="button-grid">
        {RESETS.map(({ label, setup }) => (
          <button key={label} onClick={() => onReset(setup)}>
            {label}
          </button>
        ))}
        <button onClick={() => onAgePosts(AGE_IN_DAYS)}>Age posts by {AGE_IN_DAYS} days</button>
      </div>
    </Section>
  );
}
