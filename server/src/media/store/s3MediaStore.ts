import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import type { ListObjectsV2Output, S3 } from '@aws-sdk/client-s3';
import type { S3Settings } from '../../settings';
import {
  StorageFullError,
  type MediaStore,
  type StagedObject,
  type StoredObject,
} from './mediaStore';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;
/** Each download holds a socket for as long as its client reads, so a limit would let slow clients block uploads. */
const AGENT_OPTIONS = { keepAlive: true, maxSockets: Infinity };

export function getS3StatusCode(error: unknown): number | undefined {
  return (error as { $metadata?: { httpStatusCode?: number } }).$metadata
    ?.httpStatusCode;
}

function ignoreMissing(error: unknown): undefined {
  if (getS3StatusCode(error) === 404) return undefined;
  throw error;
}

/** Every option is explicit, so that no AWS profile, variable or metadata service can redirect the client. */
async function createClient({
  endpoint,
  region,
  accessKeyId,
  secretAccessKey,
}: S3Settings): Promise<S3> {
  // The SDK's notice that its future releases drop Node 20 is for developers, and would precede every command's output.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED ??= 'true';
  // Imported on demand, because a server with a media directory never needs it.
  const sdk = await import('@aws-sdk/client-s3');
  return new sdk.S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    defaultsMode: 'standard',
    useDualstackEndpoint: false,
    useFipsEndpoint: false,
    // Other implementations lack Amazon's trailing checksums. All of them verify Content-MD5.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: IDLE_SOCKET_TIMEOUT_MS,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

/**
 * Keeps objects in a bucket, and throws unless that bucket answers. A body waits in
 * `stagingStore` until it has been validated, because its key depends on its hash.
 */
export async function openS3MediaStore(
  settings: S3Settings,
  stagingStore: Pick<MediaStore, 'stage' | 'purgeStaged'>,
): Promise<MediaStore> {
  const { bucket, keyPrefix } = settings;
  const client = await createClient(settings);
  await client.listObjectsV2({ Bucket: bucket, Prefix: keyPrefix, MaxKeys: 1 });

  const locateObject = (key: string) => ({
    Bucket: bucket,
    Key: keyPrefix + key,
  });
  const getListPrefix = (prefix: string): string =>
    prefix ? `${keyPrefix}${prefix}/` : keyPrefix;

  async function* listPages(
    prefix: string,
    delimiter?: string,
  ): AsyncIterable<ListObjectsV2Output> {
    let continuationToken: string | undefined;
    do {
      const page = await client.listObjectsV2({
        Bucket: bucket,
        Prefix: getListPrefix(prefix),
        Delimiter: delimiter,
        ContinuationToken: continuationToken,
      });
      yield page;
      continuationToken = page.NextContinuationToken;
    } while (continuationToken);
  }

  async function stageObject(
    source: AsyncIterable<Uint8Array>,
  ): Promise<StagedObject> {
    const hash = createHash('md5');
    let sizeBytes = 0;
    async function* measureChunks(): AsyncIterable<Uint8Array> {
      for await (const chunk of source) {
        hash.update(chunk);
        sizeBytes += chunk.length;
        yield chunk;
      }
    }
    const staged = await stagingStore.stage(measureChunks());
    const contentMd5 = hash.digest('base64');
    return {
      ...staged,
      async commit(key) {
        const body = await staged.read();
        try {
          await client.putObject({
            ...locateObject(key),
            Body: body,
            ContentLength: sizeBytes,
            ContentMD5: contentMd5,
          });
        } catch (error) {
          throw getS3StatusCode(error) === 507
            ? new StorageFullError('S3_URL has no free space', { cause: error })
            : error;
        } finally {
          body.destroy();
        }
        await staged.discard();
      },
    };
  }

  return {
    stage: stageObject,
    purgeStaged: stagingStore.purgeStaged,
    async getSize(key) {
      const response = await client
        .headObject(locateObject(key))
        .catch(ignoreMissing);
      return response?.ContentLength;
    },
    async read(key, range) {
      const response = await client
        .getObject({
          ...locateObject(key),
          Range: range && `bytes=${range.start}-${range.end}`,
        })
        .catch(ignoreMissing);
      return response?.Body as Readable | undefined;
    },
    async listObjects(prefix) {
      const objects: StoredObject[] = [];
      for await (const page of listPages(prefix, '/')) {
        for (const {
          Key,
          Size = 0,
          LastModified = new Date(),
        } of page.Contents ?? []) {
          if (Key)
            objects.push({
              key: Key.slice(keyPrefix.length),
              sizeBytes: Size,
              modifiedAt: LastModified,
            });
        }
      }
      return objects;
    },
    async listSegments(prefix) {
      const segments: string[] = [];
      for await (const page of listPages(prefix, '/')) {
        for (const { Prefix } of page.CommonPrefixes ?? []) {
          if (Prefix)
            segments.push(Prefix.slice(getListPrefix(prefix).length, -1));
        }
      }
      return segments;
    },
    async remove(key) {
      await client.deleteObject(locateObject(key));
    },
    // DeleteObjects would take fewer requests, but implementations disagree on the checksum that it requires.
    async removePrefix(prefix) {
      for await (const page of listPages(prefix)) {
        for (const { Key } of page.Contents ?? [])
          await client.deleteObject({ Bucket: bucket, Key });
      }
    },
  };
}
