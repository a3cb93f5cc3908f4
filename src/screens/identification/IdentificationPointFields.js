import { POINT_PURPOSES, resolvePointSettings, tracksOccupancy } from '@tich/domain/identification';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { ChoiceField } from '../../components/ChoiceField.js';
import { FormField } from '../../components/FormField.js';
import { PointFields } from '../../components/PointFields.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { TextField } from '../../components/TextField.js';
import { PURPOSE_ICONS } from './checkInAppearance.js';
import { ServiceLevelsField } from './ServiceLevelsField.js';

function CapacityField({ value, onChange, ...fieldProps }) {
  const handleChange = (text) => {
    const digits = text.replace(/\D/g, '');
    onChange(digits ? Number(digits) : null);
  };
  return (
    <TextField
      value={value?.toString()}
      onChange={handleChange}
      inputMode="numeric"
      maxLength={7}
      {...fieldProps}
    />
  );
}

/** The fields of `identificationPointSchema`, for a react-hook-form `form`. */
export function IdentificationPointFields({ form: { control, setValue } }) {
  const { t } = useTranslation('identification');
  const values = useWatch({ control });
  const settings = { ...values, ...resolvePointSettings(values) };

  // Null returns a setting to the default of the new purpose or audience.
  function setValues(changes) {
    for (const [name, value] of Object.entries(changes)) {
      setValue(name, value, { shouldDirty: true });
    }
  }

  function handlePurposeChange(purpose) {
    if (purpose === values.purpose) return;
    const capacity = tracksOccupancy(purpose) ? values.capacity : null;
    setValues({ purpose, capacity, acceptsPoster: null });
  }

  const renderSwitch = (name, dependentChanges) => (
    <SwitchRow
      key={name}
      title={t(`form.${name}.title`)}
      subtitle={t(`form.${name}.${settings[name] ? 'on' : 'off'}`)}
      value={settings[name]}
      onChange={(value) => setValues({ [name]: value, ...dependentChanges })}
    />
  );

  return (
    <>
      <Card>
        <PointFields control={control}>
          <ChoiceField
            label={t('fields.purpose')}
            hint={t(`purposeHints.${values.purpose}`)}
            options={POINT_PURPOSES.map((value) => ({
              value,
              label: t(`purposes.${value}`),
              icon: PURPOSE_ICONS[value],
            }))}
            value={values.purpose}
            onChange={handlePurposeChange}
          />
          {tracksOccupancy(values.purpose) && (
            <FormField
              control={control}
              name="capacity"
              component={CapacityField}
              label={t('form.capacity')}
              hint={t('form.capacityHint')}
            />
          )}
        </PointFields>
      </Card>
      <Card>
        <FormField control={control} name="serviceLevels" component={ServiceLevelsField} />
      </Card>
      <Card isList>
        {renderSwitch('isMembersOnly', { isListed: null })}
        {renderSwitch('isListed')}
        {renderSwitch('acceptsPoster')}
        {renderSwitch('requiresMatch')}
      </Card>
    </>
  );
}
