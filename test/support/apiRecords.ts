/** Creates one record of each resource that a teacher edits, and returns them by resource. */
export async function createOneOfEach(client) {
  const classes = await client.create('/classes', { name: 'Year 3 Science' });
  const classId = classes.id;
  const students = await client.create('/students', {
    firstName: 'Ada',
    classIds: [classId],
  });
  const studentId = students.id;
  const modules = await client.create('/modules', { classId, title: 'Plants' });
  const matrices = await client.create('/matrices', {
    name: 'Observation',
    criteria: [{ id: 'detail', label: 'Detail' }],
    levels: [
      { id: 'low', label: 'Low', points: 1 },
      { id: 'high', label: 'High', points: 2 },
    ],
  });
  const activities = await client.create('/activities', {
    classId,
    title: 'Leaf drawing',
    type: 'assignment',
    maxPoints: 10,
    moduleId: modules.id,
    matrixId: matrices.id,
  });
  const goals = await client.create('/goals', {
    studentId,
    title: 'Asks questions',
    targetTrials: 2,
  });
  const announcements = await client.create('/announcements', {
    classId,
    title: 'Trip',
    body: 'Bring boots',
  });
  const evidence = await client.create('/evidence', {
    kind: 'text',
    text: 'Drew an oak leaf',
  });
  const filings = await client.create('/filings', {
    evidenceId: evidence.id,
    studentId,
    purpose: 'submission',
    activityId: activities.id,
  });
  const [grades] = (await client.get(`/grades?activityId=${activities.id}`))
    .body.items;
  return {
    classes,
    students,
    modules,
    matrices,
    activities,
    goals,
    announcements,
    evidence: { ...evidence, filed: true },
    filings,
    grades,
  };
}

/** Creates one record of each resource that deleting fills, and returns them by resource. */
export async function createOneDeletionOfEach(client, studentId, evidence?) {
  const { id } =
    evidence ?? (await client.create('/evidence', { kind: 'photo' }));
  const filing = await client.create('/filings', { evidenceId: id, studentId });
  await client.delete(`/evidence/${id}`);
  const student = await client.create('/students', { firstName: 'Erased' });
  await client.delete(`/students/${student.id}`);
  return {
    deletedEvidence: (await client.get(`/deleted-evidence/${id}`)).body,
    deletedFilings: (await client.get(`/deleted-filings/${filing.id}`)).body,
    erasures: (await client.get(`/erasures/${student.id}`)).body,
  };
}

/** Returns every page of `GET /changes` after version `since`. */
export async function pullPages(client, since = 0) {
  const { body: page } = await client.get(`/changes?since=${since}`);
  return page.version < page.latestVersion
    ? [page, ...(await pullPages(client, page.version))]
    : [page];
}

export async function listServerRecords(api, resource) {
  return (await api.get(`/${resource}`)).body.items;
}
