import { SpokenPanel } from '../../../shared/audio';
import { TargetText } from './TargetText';

/** A playable sentence on a tinted panel, under an optional `overline`. */
export function SpokenExample({ overline, text, language, marks }) {
  return (
    <SpokenPanel overline={overline} text={text} language={language}>
      <TargetText text={text} language={language} marks={marks} variant="label" />
    </SpokenPanel>
  );
}
