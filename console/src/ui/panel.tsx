import { Group, Text, Title } from '@mantine/core';
import { useId, type ReactNode } from 'react';
import classes from './panel.module.css';

interface PanelProps {
  /** Also names the panel's region for screen readers. */
  title?: string;
  description?: ReactNode;
  /** Beside the title: an annunciator. */
  status?: ReactNode;
  actions?: ReactNode;
  /** Drops the body's padding, for tables, checklists and maps. */
  isFlush?: boolean;
  children?: ReactNode;
}

export function Panel({ title, description, status, actions, isFlush, children }: PanelProps): ReactNode {
  const titleId = useId();
  return (
    <section aria-labelledby={title && titleId} className={classes.panel}>
      {title && (
        <div className={classes.header}>
          <div className={classes.heading}>
            <Group gap="sm">
              <Title order={2} id={titleId}>
                {title}
              </Title>
              {status}
            </Group>
            {description && (
              <Text size="sm" c="dimmed" mt="xxs">
                {description}
              </Text>
            )}
          </div>
          {actions && (
            <Group gap="xs" className="screen-only">
              {actions}
            </Group>
          )}
        </div>
      )}
      {children && <div className={isFlush ? undefined : classes.body}>{children}</div>}
    </section>
  );
}
