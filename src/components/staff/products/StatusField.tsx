import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { DateField } from '@/components/dates/DateField';
import { Banner, FormTextField, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import type { ProductForm } from '@/hooks/useAutomaticReasons';
import { STORED_PRODUCT_STATUSES } from '@/schemas/product';
import type { IngredientCheck } from '@/services/ingredients';
import { PRODUCT_STATUS_APPEARANCES, type ProductStatus } from '@/utils/productStatus';

interface StatusFieldProps {
  control: ProductForm['control'];
  /** The automatic flags of the current ingredient text. */
  flags: IngredientCheck['flags'];
  /** Marked, but never selected. */
  suggestedStatus?: ProductStatus;
  onSelect: (status: ProductStatus) => void;
}

/** The Halal status, with the certificate's details when it is certified. */
export function StatusField({
  control,
  flags,
  suggestedStatus,
  onSelect,
}: StatusFieldProps): ReactElement {
  const { field } = useController({ control, name: 'status', rules: { deps: ['reasons'] } });
  const { field: expiry } = useController({ control, name: 'certExpiry' });
  const prohibitedNames = flags
    .filter(({ severity }) => severity === 'prohibited')
    .map(({ ingredient }) => ingredient);
  const isPermissive = field.value === 'certified' || field.value === 'likely_halal';

  return (
    <>
      <SectionHeader variant="subheading" title="Halal status" />
      <ListGroup>
        {STORED_PRODUCT_STATUSES.map((status) => {
          const { label, icon, tone } = PRODUCT_STATUS_APPEARANCES[status];
          return (
            <ListRow
              key={status}
              title={label}
              subtitle={status === suggestedStatus ? 'Automatic suggestion' : undefined}
              icon={icon}
              iconTone={tone}
              selected={field.value === status}
              onPress={() => {
                field.onChange(status);
                onSelect(status);
              }}
            />
          );
        })}
      </ListGroup>
      {isPermissive && prohibitedNames.length > 0 && (
        <Banner
          tone="danger"
          title="Check this status."
          message={`The ingredient list names: ${prohibitedNames.join(', ')}.`}
        />
      )}
      {field.value === 'certified' && (
        <>
          <FormTextField
            control={control}
            name="certifier"
            label="Certifier"
            placeholder="MUIS, JAKIM, BPJPH"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DateField
            label="Certificate expiry"
            placeholder="No expiry date"
            value={expiry.value}
            onChange={expiry.onChange}
            onClear={() => expiry.onChange(null)}
          />
        </>
      )}
    </>
  );
}
