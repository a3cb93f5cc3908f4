import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MODALITIES } from '@tich/domain/biometrics';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { QueryState } from '../../components/QueryState.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { SkeletonList } from '../../components/SkeletonList.js';
import { spacing } from '../../constants/theme.js';
import { useTemplateRemoval } from '../../hooks/useTemplateRemoval.js';
import { CardTapSheet } from '../card/CardTapSheet.js';
import { ModalityRow } from './ModalityRow.js';
import { TemplateSheet } from './TemplateSheet.js';

function PrivacyNote() {
  const { t } = useTranslation('biometric');
  return (
    <View style={styles.note}>
      <Icon name="shield-check-outline" size={20} color="textMuted" />
      <AppText variant="caption" style={styles.noteText}>
        {t('section.privacy')}
      </AppText>
    </View>
  );
}

/** The templates of `query` by modality. `cards` and `memberName` are EnrollBiometric's params. */
export function TemplateList({ query, cards, memberName }) {
  const { t } = useTranslation('biometric');
  const navigation = useNavigation();
  const { cardTap, removeTemplate } = useTemplateRemoval(cards);
  const [openModality, setOpenModality] = useState(null);
  const canEnroll = !memberName || cards.length > 0;
  const listTemplates = (modality) =>
    query.data.filter((template) => template.modality === modality);

  function startEnrollment(modality) {
    setOpenModality(null);
    navigation.navigate('EnrollBiometric', { modality, cards, memberName });
  }

  function startRemoval(template) {
    setOpenModality(null);
    removeTemplate(template);
  }

  const renderRow = (modality) => (
    <ModalityRow
      key={modality}
      modality={modality}
      templates={listTemplates(modality)}
      canEnroll={canEnroll}
      onEnroll={() => startEnrollment(modality)}
      onOpen={() => setOpenModality(modality)}
    />
  );
  return (
    <>
      <SectionHeader title={t('section.title')} />
      <QueryState query={query} skeleton={<SkeletonList rowCount={MODALITIES.length} />}>
        {() => <Card isList>{MODALITIES.map(renderRow)}</Card>}
      </QueryState>
      <PrivacyNote />
      {openModality && (
        <TemplateSheet
          modality={openModality}
          templates={listTemplates(openModality)}
          onEnroll={canEnroll ? () => startEnrollment(openModality) : null}
          onRemove={startRemoval}
          onClose={() => setOpenModality(null)}
        />
      )}
      <CardTapSheet cardTap={cardTap} title={t('erase.confirm')} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.sm },
  noteText: { flex: 1 },
});
