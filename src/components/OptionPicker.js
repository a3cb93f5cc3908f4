import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { Chip } from './Chip.js';
import { FieldFrame } from './FieldFrame.js';
import { fieldStyles } from './fieldStyles.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { OptionSheet } from './OptionSheet.js';
import { Touchable } from './Touchable.js';

function FieldTrigger({ label, text, option, error, hint, buttonProps }) {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable style={[fieldStyles.pill, error && fieldStyles.invalid]} {...buttonProps}>
        {option?.icon && <Icon name={option.icon} />}
        <AppText
          variant={option ? 'bodyStrong' : 'body'}
          color={option ? 'primary' : 'textMuted'}
          numberOfLines={1}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name="chevron-down" color="text" />
      </Touchable>
    </FieldFrame>
  );
}

function RowTrigger({ text, option, error, hint, buttonProps }) {
  return (
    <FieldFrame error={error} hint={hint}>
      <Card isList style={styles.rowCard}>
        <ListRow
          icon={option?.icon}
          tone={option?.tone}
          leading={option?.leading}
          title={text}
          subtitle={option?.description}
          trailing={<Icon name="chevron-down" color="text" />}
          {...buttonProps}
        />
      </Card>
    </FieldFrame>
  );
}

function ChipTrigger({ text, isSelected, buttonProps }) {
  return <Chip hasMenu label={text} isSelected={isSelected} {...buttonProps} />;
}

const TRIGGER_BY_VARIANT = { field: FieldTrigger, row: RowTrigger, chip: ChipTrigger };

/** A button named "`label`: choice" that opens an OptionSheet. */
export function OptionPicker({
  label,
  options,
  value,
  onChange,
  variant = 'field',
  placeholder,
  isSearchable,
  isSelected,
  isDisabled,
  error,
  hint,
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const option = options.find((candidate) => candidate.value === value);
  const text = option?.label ?? placeholder ?? t('actions.choose');
  const Trigger = TRIGGER_BY_VARIANT[variant];
  const buttonProps = {
    'aria-label': `${label}: ${text}`,
    accessibilityHint: option?.description,
    isDisabled,
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      <Trigger {...{ label, text, option, error, hint, isSelected, buttonProps }} />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        {...{ options, value, onChange, isSearchable }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  rowCard: { paddingVertical: 6 },
});
