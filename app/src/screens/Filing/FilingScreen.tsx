import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Row, SideBySide } from '@/components/layouts';
import { useFormatters } from '@/components/texts';
import { ActionMenu, Button } from '@/components/ui';
import { useFiling } from '@/hooks/evidence/filings';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { EvidenceViewer } from '@/screens/shared/viewer/EvidenceViewer';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { useDeleteEvidence } from '@/screens/shared/evidence/useDeleteEvidence';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { Evaluation } from './components/Evaluation';
import { FilingSummary } from './components/FilingSummary';
import { OtherFilings } from './components/OtherFilings';
import { useDeleteFiling } from './useDeleteFiling';

export function FilingScreen({
  route,
}: StaticScreenProps<{ filingId: string }>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useStackNavigation();
  const deleteFiling = useDeleteFiling();
  const deleteEvidence = useDeleteEvidence();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { filingId } = route.params;
  const details = useFiling(filingId);
  if (!details) return <MissingRecordScreen title={t('filing.detailTitle')} />;

  const { filing, evidence, activity } = details;
  const evidenceId = evidence.id;
  // With an activity, the filing's class is the activity's and not the one of the capture.
  const captureClassId = activity ? undefined : (filing.classId ?? undefined);

  function showFiling(id: string): void {
    navigation.setParams({ filingId: id });
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <WorkspaceScreen
      title={t(`evidence.kinds.${evidence.kind}`)}
      subtitle={formatDateTime(evidence.capturedAt)}
      recordIds={[filingId, evidenceId]}
      scrollRef={scrollRef}
      headerActions={
        <ActionMenu
          actions={[
            {
              icon: 'person-remove',
              label: t('filing.delete'),
              destructive: true,
              onPress: () => deleteFiling(details, navigation.goBack),
            },
            {
              icon: 'delete-outline',
              label: t('evidence.delete'),
              destructive: true,
              onPress: () => deleteEvidence(evidenceId, navigation.goBack),
            },
          ]}
        />
      }
      footer={
        <Row wrap>
          <Button
            grow
            variant="secondary"
            size="medium"
            label={t('common.edit')}
            onPress={() =>
              navigation.navigate('EvidenceEditor', { evidenceId, filingId })
            }
          />
          <Button
            grow
            variant="secondary"
            size="medium"
            label={t('filing.move')}
            onPress={() => navigation.navigate('FilingEditor', { filingId })}
          />
          <Button
            grow
            variant="secondary"
            size="medium"
            label={t('filing.fileAgain')}
            onPress={() =>
              navigation.navigate('FileEvidence', {
                evidenceId,
                classId: captureClassId,
              })
            }
          />
        </Row>
      }>
      <SideBySide aside={<EvidenceViewer evidence={evidence} />}>
        <FilingSummary details={details} />
        <Evaluation key={filingId} filing={filing} activity={activity} />
        <OtherFilings filing={filing} onOpen={showFiling} />
      </SideBySide>
    </WorkspaceScreen>
  );
}
