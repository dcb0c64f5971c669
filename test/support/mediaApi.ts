/** Posts `files`, a map from field name to bytes, to the upload route. `query` describes a part. */
export async function uploadFiles(client, evidenceId, files, query = {}) {
  const form = new FormData();
  for (const [fieldName, bytes] of Object.entries(files)) {
    form.append(fieldName, new Blob([bytes]), 'capture.bin');
  }
  const response = await client.fetch(
    `/evidence/${evidenceId}/upload?${new URLSearchParams(query)}`,
    {
      method: 'POST',
      body: form,
    },
  );
  return { status: response.status, body: await response.json() };
}

/** Creates evidence of `kind` with the given files, and returns its record. */
export async function createUploadedEvidence(client, kind, files) {
  const { id } = await client.create('/evidence', { kind });
  const { status } = await uploadFiles(client, id, files);
  if (status !== 200) throw new Error(`The upload answered ${status}`);
  return (await client.get(`/evidence/${id}`)).body;
}

export async function downloadBytes(client, evidenceId, variant = 'media') {
  const response = await client.fetch(`/evidence/${evidenceId}/${variant}`);
  const bytes = Buffer.from(await response.arrayBuffer());
  if (!response.ok)
    throw new Error(`GET ${variant} answered ${response.status}`);
  return bytes;
}

/** Uploads `files` as evidence of `kind`, files it to each of `students`, and returns its record. */
export async function createFiledEvidence(client, students, kind, files) {
  const evidence = await createUploadedEvidence(client, kind, files);
  await client.create('/filings', {
    items: students.map(({ id }) => ({
      evidenceId: evidence.id,
      studentId: id,
    })),
  });
  return evidence;
}
