import {
  AspectRatio,
  Center,
  Image,
  Loader,
  Modal,
  SimpleGrid,
  Text,
  UnstyledButton,
  type ImageProps,
} from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useSession } from '@safety/client/react/session-hooks';
import { formatThumbnailUrl } from '@safety/core/incidents/photos';
import { useQuery } from '@tanstack/react-query';
import { useCallback, type ReactNode } from 'react';
import { fetchFile } from '../shell/download-file';

/** An `<img src>` cannot send the bearer token, so the image is fetched and shown from an object URL. */
function AuthorizedImage({ path, ...imageProps }: ImageProps & { path: string; alt: string }): ReactNode {
  const { api } = useSession();
  const { data: blob, isError } = useQuery({
    queryKey: [path],
    queryFn: () => fetchFile(api, path),
    staleTime: 'static',
  });
  const attachBlob = useCallback(
    (image: HTMLImageElement | null) => {
      if (!image || !blob) return undefined;
      const objectUrl = URL.createObjectURL(blob);
      image.src = objectUrl;
      return () => URL.revokeObjectURL(objectUrl);
    },
    [blob],
  );
  if (blob) return <Image ref={attachBlob} radius="sm" {...imageProps} />;
  return (
    <Center p="sm" bg="var(--color-neutral-tint)">
      {isError ? <Text size="sm">The photo could not be loaded.</Text> : <Loader size="sm" />}
    </Center>
  );
}

function Photo({ url, label }: { url: string; label: string }): ReactNode {
  const [isEnlarged, enlargement] = useDisclosure();
  return (
    <div>
      <UnstyledButton
        aria-label={`Enlarge ${label.toLowerCase()}`}
        display="block"
        w="100%"
        onClick={enlargement.open}
      >
        <AspectRatio ratio={4 / 3}>
          <AuthorizedImage path={formatThumbnailUrl(url)} alt={label} />
        </AspectRatio>
      </UnstyledButton>
      <Modal opened={isEnlarged} onClose={enlargement.close} title={label} size={1100}>
        <AuthorizedImage path={url} alt={label} fit="contain" mah="72dvh" />
      </Modal>
    </div>
  );
}

export function PhotoGallery({ photoUrls }: { photoUrls: string[] }): ReactNode {
  return (
    <SimpleGrid minColWidth={112} spacing="xs">
      {photoUrls.map((url, index) => (
        <Photo key={url} url={url} label={`Photo ${index + 1} of ${photoUrls.length}`} />
      ))}
    </SimpleGrid>
  );
}
