import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useToast } from '../../hooks/useToast.js';
import { OUTCOME_TONES } from './checkInAppearance.js';

const MARKS = [
  { value: 'admitted', outcome: 'present', icon: 'check' },
  { value: 'excused', outcome: 'excused', icon: 'file-document-outline' },
  { value: 'absent', outcome: 'absent', icon: 'account-off-outline' },
];

/** Marks today's attendance of `person`, `{ memberId, fullName, result }`. */
export function AttendanceSheet({ pointId, person, onClose }) {
  const { t } = useTranslation('identification');
  const { showToast, showError } = useToast();
  const marking = useCallableMutation('markAttendance', {
    onSuccess: (_data, { result }) =>
      showToast(t(`today.marked.${result}`, { name: person.fullName })),
    onError: showError,
  });
  return (
    <OptionSheet
      isVisible
      title={person.fullName}
      options={MARKS.map(({ outcome, ...option }) => ({
        ...option,
        label: t(`outcomes.${outcome}`),
        tone: OUTCOME_TONES[outcome],
      }))}
      value={person.result}
      onChange={(result) => marking.mutate({ pointId, memberId: person.memberId, result })}
      onClose={onClose}
      footer={<AppText variant="caption">{t('today.markHint')}</AppText>}
    />
  );
}
