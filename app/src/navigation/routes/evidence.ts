import { EvidenceEditorScreen } from '@/screens/EvidenceEditor/EvidenceEditorScreen';
import {
  FileBatchScreen,
  FileEvidenceScreen,
} from '@/screens/FileEvidence/FileEvidenceScreen';
import { FilingScreen } from '@/screens/Filing/FilingScreen';
import { FilingEditorScreen } from '@/screens/FilingEditor/FilingEditorScreen';
import { InboxScreen } from '@/screens/Inbox/InboxScreen';
import { ReviewScreen } from '@/screens/Review/ReviewScreen';
import { parseIds, stringifyIds } from './idLists';

export const evidenceRoutes = {
  Inbox: { screen: InboxScreen, linking: 'inbox' },
  Review: { screen: ReviewScreen, linking: 'review' },
  FileEvidence: {
    screen: FileEvidenceScreen,
    linking: 'evidence/:evidenceId/file',
  },
  FileBatch: {
    screen: FileBatchScreen,
    linking: {
      path: 'inbox/file/:evidenceIds',
      parse: { evidenceIds: parseIds },
      stringify: { evidenceIds: stringifyIds },
    },
  },
  EvidenceEditor: {
    screen: EvidenceEditorScreen,
    linking: 'evidence/:evidenceId/edit',
  },
  Filing: { screen: FilingScreen, linking: 'filings/:filingId' },
  FilingEditor: {
    screen: FilingEditorScreen,
    linking: 'filings/:filingId/move',
  },
};
