export const consent = {
  privacy: 'Privacy',
  noPhotos: 'No photos or video',
  restrictedName: '{{name}} · No photos or video',
  allowedKinds: 'Only notes and audio can be filed to this student.',
  alreadyFiled_one: '{{count, number}} photo or video is already filed',
  alreadyFiled_other: '{{count, number}} photos or videos are already filed',
  review_one: 'Review it',
  review_other: 'Review them',
  mediaTitle: 'Photos and videos',
  mediaHint:
    'What is listed here stays until you delete it, and never goes into another student’s report or export.',
  shared_one: 'With {{count, number}} other',
  shared_other: 'With {{count, number}} others',
  emptyTitle: 'Nothing to review',
  emptyMessage: 'No photo or video is filed to {{name}}.',
};
