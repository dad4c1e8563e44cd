import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/ui';
import { COUNTRY_LIST, type CountryCode } from '@/utils/countries';

interface CountrySheetProps {
  visible: boolean;
  title?: string;
  value: CountryCode | null | undefined;
  onChange: (country: CountryCode) => void;
  onClose: () => void;
}

const COUNTRY_OPTIONS = COUNTRY_LIST.map(({ code, name }) => ({ value: code, label: name }));

/** Picks one of the covered countries. */
export function CountrySheet({
  title = 'Choose a country',
  ...sheetProps
}: CountrySheetProps): ReactElement {
  return <OptionSheet title={title} options={COUNTRY_OPTIONS} {...sheetProps} />;
}
