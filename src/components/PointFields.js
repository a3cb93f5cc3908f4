import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useValidationText } from '../hooks/useValidationText.js';
import { FormField } from './FormField.js';
import { LocationField } from './LocationField.js';

/** The fields of `pointFieldsSchema`. `children`, the kind's own fields, follow the name. */
export function PointFields({ control, children }) {
  const { t } = useTranslation();
  const getValidationText = useValidationText();
  const lat = useController({ control, name: 'lat' });
  const lng = useController({ control, name: 'lng' });
  const hasPosition = Number.isFinite(lat.field.value);

  const handlePositionChange = (position) => {
    lat.field.onChange(position?.lat ?? null);
    lng.field.onChange(position?.lng ?? null);
  };

  return (
    <>
      <FormField control={control} name="name" label={t('fields.name')} autoCapitalize="words" />
      {children}
      <FormField
        control={control}
        name="address"
        label={t('fields.address')}
        autoComplete="street-address"
      />
      <LocationField
        ref={lat.field.ref}
        initialValue={hasPosition ? { lat: lat.field.value, lng: lng.field.value } : null}
        onChange={handlePositionChange}
        error={getValidationText(lat.fieldState.error ?? lng.fieldState.error)}
      />
    </>
  );
}
