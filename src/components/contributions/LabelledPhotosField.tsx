import { useState, type ReactElement } from 'react';

import { PhotoSourcePicker } from '@/components/photos/PhotoSourcePicker';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import {
  Icon,
  ListGroup,
  ListRow,
  OptionSheet,
  SectionHeader,
  Thumbnail,
  type IllustrationName,
} from '@/components/ui';
import { MAX_CONTRIBUTION_PHOTO_COUNT, type LabelledPhoto } from '@/schemas/contribution';
import type { PhotoLabel } from '@/services/contributions';
import type { Tint } from '@/theme';
import { PHOTO_LABEL_NAMES } from '@/utils/contributions';
import { pluralize } from '@/utils/pluralize';

interface LabelledPhotosFieldProps {
  value: LabelledPhoto[];
  onChange: (photos: LabelledPhoto[]) => void;
}

interface PhotoGuide {
  label: PhotoLabel;
  instruction: string;
  illustration: IllustrationName;
  tint: Tint;
}

const PHOTO_GUIDES: PhotoGuide[] = [
  {
    label: 'front',
    instruction: 'Required. Show the name and the brand.',
    illustration: 'can',
    tint: 'peach',
  },
  {
    label: 'ingredients',
    instruction: 'Helps us most. The whole list, close enough to read.',
    illustration: 'clipboard',
    tint: 'yellow',
  },
  {
    label: 'logo',
    instruction: 'The Halal logo and its number, if the pack has one.',
    illustration: 'crescent',
    tint: 'green',
  },
  {
    label: 'other',
    instruction: "Anything else, such as the maker's details.",
    illustration: 'label',
    tint: 'blue',
  },
];

const LABEL_OPTIONS = PHOTO_GUIDES.map(({ label }) => ({
  value: label,
  label: PHOTO_LABEL_NAMES[label],
}));

/** Says what to photograph, adds photos under each label, and lists them for correction. */
export function LabelledPhotosField({ value, onChange }: LabelledPhotosFieldProps): ReactElement {
  const [addedLabel, setAddedLabel] = useState<PhotoLabel | null>(null);
  const [relabelledPhoto, setRelabelledPhoto] = useState<LabelledPhoto>();
  const remainingCount = MAX_CONTRIBUTION_PHOTO_COUNT - value.length;

  function renderGuide({ label, instruction, illustration, tint }: PhotoGuide): ReactElement {
    const name = PHOTO_LABEL_NAMES[label];
    const photoCount = value.filter((photo) => photo.label === label).length;
    const addedText = photoCount > 0 ? ` ${pluralize(photoCount, 'photo')} added.` : '';
    return (
      <ListRow
        key={label}
        strong
        title={name}
        subtitle={instruction}
        aria-label={`Add photo: ${name}. ${instruction}${addedText}`}
        leading={<Thumbnail illustration={illustration} tint={tint} size={48} />}
        accessory={
          <Icon
            name={photoCount > 0 ? 'checkmark-circle' : 'add-circle-outline'}
            tone={photoCount > 0 ? 'success' : 'default'}
            size={26}
          />
        }
        chevron={false}
        disabled={remainingCount === 0}
        onPress={() => setAddedLabel(label)}
      />
    );
  }

  return (
    <>
      <ListGroup
        title="What to photograph"
        footnote={
          remainingCount > 0
            ? 'Flatten the pack, find good light and avoid glare.'
            : "That's the most you can send. Remove a photo to add another."
        }
      >
        {PHOTO_GUIDES.map(renderGuide)}
      </ListGroup>
      {value.length > 0 && (
        <>
          <SectionHeader
            variant="subheading"
            title={`Your photos (${value.length} of ${MAX_CONTRIBUTION_PHOTO_COUNT})`}
          />
          <PhotoStrip
            photos={value.map(({ uri, label }) => ({
              url: uri,
              caption: PHOTO_LABEL_NAMES[label],
            }))}
            onRemove={(index) => onChange(value.filter((photo) => photo !== value[index]))}
            onCaptionPress={(index) => setRelabelledPhoto(value[index])}
          />
        </>
      )}
      {addedLabel && (
        <PhotoSourcePicker
          limit={remainingCount}
          onSelect={(uris) =>
            onChange([...value, ...uris.map((uri) => ({ uri, label: addedLabel }))])
          }
          onClose={() => setAddedLabel(null)}
        />
      )}
      <OptionSheet
        visible={relabelledPhoto !== undefined}
        title="What does this photo show?"
        options={LABEL_OPTIONS}
        value={relabelledPhoto?.label}
        onChange={(label) =>
          onChange(
            value.map((photo) => (photo.uri === relabelledPhoto?.uri ? { ...photo, label } : photo))
          )
        }
        onClose={() => setRelabelledPhoto(undefined)}
      />
    </>
  );
}
