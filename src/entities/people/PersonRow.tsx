import type { ReactNode } from 'react';
import { Avatar } from '@/components/Avatar';
import { Row, type RowProps } from '@/components/Row';
import { Text } from '@/components/Text';
import type { PersonSummary } from '@/domain/model';
import { usePhotoUri } from './usePhotoUri';

interface AvatarProps {
  person: Pick<PersonSummary, 'name' | 'photoUri'> & { id?: string };
  size?: number;
}

function PhotoAvatar({
  photo,
  ...avatar
}: {
  photo: string;
  name: string;
  seed: string | undefined;
  size: number | undefined;
}): ReactNode {
  return <Avatar {...avatar} uri={usePhotoUri(photo).data} />;
}

export function PersonAvatar({ person: { id, name, photoUri }, size }: AvatarProps): ReactNode {
  return photoUri ? (
    <PhotoAvatar photo={photoUri} name={name} seed={id} size={size} />
  ) : (
    <Avatar name={name} seed={id} size={size} />
  );
}

interface Props extends Pick<RowProps, 'onPress' | 'isSelected'> {
  person: PersonSummary;
  remark?: string | null | undefined;
}

export function PersonRow({ person, remark, ...row }: Props): ReactNode {
  return (
    <Row {...row} title={person.name} subtitle={person.detail} leading={<PersonAvatar person={person} />}>
      {!!remark && (
        <Text face="caption" tone="textSoft">
          {remark}
        </Text>
      )}
    </Row>
  );
}
