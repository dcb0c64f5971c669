import once from 'lodash/once.js';

const { TEST_S3_URL, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } =
  process.env;

/** True in Vitest's `s3` project. */
export const IS_OBJECT_STORE = process.env.TEST_MEDIA_STORE === 's3';

const openTestBucket = once(async () => {
  const { S3 } = await import('@aws-sdk/client-s3');
  const { origin, pathname } = new URL(TEST_S3_URL);
  const bucket = pathname.slice(1);
  const client = new S3({
    endpoint: origin,
    region: 'us-east-1',
    credentials: {
      accessKeyId: TEST_S3_ACCESS_KEY_ID,
      secretAccessKey: TEST_S3_SECRET_ACCESS_KEY,
    },
    forcePathStyle: true,
    defaultsMode: 'standard',
  });
  // The bucket may exist already.
  await client
    .createBucket({ Bucket: bucket })
    .catch(() => client.headBucket({ Bucket: bucket }));
  return { client, bucket };
});

/** The S3 settings for `prefix` in the test bucket. Outside the `s3` project they are empty, which overrides any real ones. */
export async function createBucketPrefix(prefix) {
  if (!IS_OBJECT_STORE)
    return { S3_URL: '', S3_ACCESS_KEY_ID: '', S3_SECRET_ACCESS_KEY: '' };
  await openTestBucket();
  return {
    S3_URL: `${TEST_S3_URL}/${prefix}`,
    S3_ACCESS_KEY_ID: TEST_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: TEST_S3_SECRET_ACCESS_KEY,
  };
}

function getKeyPrefix({ S3_URL }) {
  return `${S3_URL.split('/').at(-1)}/`;
}

/** The first 1,000 keys under the prefix of `environment.S3_URL`, without that prefix. */
export async function listBucketKeys(environment) {
  if (!environment.S3_URL) return [];
  const { client, bucket } = await openTestBucket();
  const prefix = getKeyPrefix(environment);
  const { Contents = [] } = await client.listObjectsV2({
    Bucket: bucket,
    Prefix: prefix,
  });
  return Contents.map(({ Key }) => Key.slice(prefix.length));
}

export async function removeBucketPrefix(environment) {
  for (const key of await listBucketKeys(environment)) {
    const { client, bucket } = await openTestBucket();
    await client.deleteObject({
      Bucket: bucket,
      Key: getKeyPrefix(environment) + key,
    });
  }
}
