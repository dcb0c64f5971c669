import { FileEvidenceScreen } from '@/screens/FileEvidence/FileEvidenceScreen';
import { InboxScreen } from '@/screens/Inbox/InboxScreen';

export const evidenceRoutes = {
  Inbox: { screen: InboxScreen, linking: 'inbox' },
  FileEvidence: {
    screen: FileEvidenceScreen,
    linking: 'evidence/:evidenceId/file',
  },
};
