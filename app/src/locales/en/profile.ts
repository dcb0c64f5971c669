export const profile = {
  title: 'Student',
  tabs: {
    evidence: 'Evidence',
  },
  noEvidenceTitle: 'No evidence yet',
  noEvidenceMessage: 'Tap Capture to record what you notice.',
};
