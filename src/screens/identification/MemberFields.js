import { getDayStart } from '@tich/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { FieldFrame } from '../../components/FieldFrame.js';
import { FormField } from '../../components/FormField.js';
import { RangeCalendar } from '../../components/RangeCalendar.js';
import { Sheet } from '../../components/Sheet.js';
import { useFormat } from '../../hooks/useFormat.js';

/** No chosen level means all. A level that the point has dropped is listed until it is unchosen. */
function AllowedLevelsField({ pointLevels, value: chosenLevels, onChange }) {
  const { t } = useTranslation('identification');
  const levels = [...new Set([...pointLevels, ...chosenLevels])];
  if (levels.length === 0) return null;

  const toggleLevel = (toggledLevel) =>
    onChange(levels.filter((level) => chosenLevels.includes(level) !== (level === toggledLevel)));

  return (
    <FieldFrame label={t('fields.serviceLevels')}>
      <ChipRow isWrapping>
        <Chip
          label={t('member.allLevels')}
          isSelected={chosenLevels.length === 0}
          onPress={() => onChange([])}
        />
        {levels.map((level) => (
          <Chip
            key={level}
            label={level}
            isSelected={chosenLevels.includes(level)}
            onPress={() => toggleLevel(level)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

function EndDayField({ value: endDay, onChange, error }) {
  const { t } = useTranslation('identification');
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function handleDayPress(day) {
    setIsOpen(false);
    onChange(day);
  }

  return (
    <FieldFrame label={t('fields.endDay')} hint={endDay && t('member.endDayHint')} error={error}>
      <ChipRow isWrapping>
        <Chip label={t('member.noEndDay')} isSelected={!endDay} onPress={() => onChange(null)} />
        <Chip
          hasMenu
          icon="calendar-blank-outline"
          label={endDay ? formatDate(getDayStart(endDay)) : t('member.chooseDay')}
          isSelected={Boolean(endDay)}
          onPress={() => setIsOpen(true)}
        />
      </ChipRow>
      <Sheet isVisible={isOpen} title={t('fields.endDay')} onClose={() => setIsOpen(false)}>
        <RangeCalendar
          allowsFuture
          range={endDay && { fromDay: endDay, toDay: endDay }}
          onDayPress={handleDayPress}
        />
      </Sheet>
    </FieldFrame>
  );
}

/** The fields of `memberSchema`. */
export function MemberFields({ control, point }) {
  const { t } = useTranslation('identification');
  return (
    <Card>
      <FormField
        control={control}
        name="fullName"
        label={t('fields.fullName')}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={t('member.phoneHint')}
        inputMode="tel"
      />
      <FormField
        control={control}
        name="memberCode"
        label={t('fields.memberCode')}
        hint={t('member.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="serviceLevels"
        component={AllowedLevelsField}
        pointLevels={point.serviceLevels}
      />
      <FormField control={control} name="endDay" component={EndDayField} />
    </Card>
  );
}
