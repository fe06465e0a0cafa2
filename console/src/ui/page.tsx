import { Anchor, Box, Group, Stack, Text, Title } from '@mantine/core';
import { ChevronLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useTabTitlePart } from '../shell/tab-title';

const MAX_WIDTHS = { narrow: 800, regular: 1280, full: undefined };

interface PageProps {
  title: string;
  description?: ReactNode;
  /** Beside the title: an annunciator. */
  status?: ReactNode;
  /** Buttons, the main one last. */
  actions?: ReactNode;
  parent?: { label: string; path: string };
  width?: keyof typeof MAX_WIDTHS;
  children: ReactNode;
}

/** A page's header, its tab title and the stack of its panels. */
export function Page({
  title,
  description,
  status,
  actions,
  parent,
  width = 'regular',
  children,
}: PageProps): ReactNode {
  useTabTitlePart('page', title);
  return (
    <Stack gap="md" maw={MAX_WIDTHS[width]}>
      <Group justify="space-between" align="flex-end" mb="xs">
        <Box flex="1 1 280px" miw={0}>
          {parent && (
            <Anchor component={Link} to={parent.path} underline="hover" size="sm" className="screen-only">
              <Group component="span" display="inline-flex" gap="xxs" pb="xs">
                <ChevronLeft size={16} aria-hidden />
                {parent.label}
              </Group>
            </Anchor>
          )}
          <Group gap="sm">
            <Title order={1} maw="100%">
              {title}
            </Title>
            {status}
          </Group>
          {description && (
            <Text c="dimmed" mt="xxs" maw={760}>
              {description}
            </Text>
          )}
        </Box>
        {actions && (
          <Group gap="xs" className="screen-only">
            {actions}
          </Group>
        )}
      </Group>
      {children}
    </Stack>
  );
}
