import { router, useSegments } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Group } from '../components/Group';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { getProjectStatusAppearance, ProjectStatusPill } from '../components/ProjectStatusPill';
import { Sheet } from '../components/Sheet';
import { SwitchRow } from '../components/SwitchRow';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useProject } from '../hooks/useProject';
import { useProjectList } from '../hooks/useProjectList';
import { useServices } from '../services/ServicesContext';
import { setProjectReadOnly } from '../state/preferences';
import { MAX_COMPACT_FONT_SCALE, space } from '../theme';
import { buildProjectRoute, routes } from './routes';
import { WORKSPACE_TABS } from './workspaceTabs';

export function ProjectSwitcher(): ReactElement {
  const { name, wireStatus, isReadOnly } = useProject();
  const [isOpen, setIsOpen] = useState(false);
  const { label: statusLabel, tone = 'neutral' } = getProjectStatusAppearance(wireStatus);

  return (
    <>
      <Touchable
        aria-label={`Project menu: ${name}, ${statusLabel}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="ellipse" size="dot" color={tone === 'neutral' ? 'onSurfaceMuted' : tone} />
        <Text
          variant="monoSmall"
          color="onSurfaceMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {isReadOnly ? `${name} · read-only` : name}
        </Text>
        <Icon name="chevron-down" size="small" color="onSurfaceMuted" />
      </Touchable>
      {isOpen && <ProjectMenu onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ProjectMenu({ onClose }: { onClose: () => void }): ReactElement {
  const services = useServices();
  const project = useProject();
  const segments: string[] = useSegments();
  const otherProjects = (useProjectList().data ?? []).filter(({ ref }) => ref !== project.ref);
  const tabName = WORKSPACE_TABS.find(({ routeName }) => segments.includes(routeName))?.routeName ?? 'database';

  function openOverview(): void {
    onClose();
    router.push(routes.overview(project.ref));
  }

  function switchProject(projectRef: string): void {
    onClose();
    router.replace(buildProjectRoute(projectRef, tabName));
  }

  return (
    <Sheet title={project.name} subtitle={project.region} onClose={onClose}>
      <Group hasIcons>
        <ListRow
          icon="speedometer-outline"
          title="Overview"
          description="Health, restart and pause"
          onPress={openOverview}
        />
        <SwitchRow
          icon="lock-closed-outline"
          title="Read-only mode"
          description="Blocks changes from this phone"
          value={project.isReadOnly}
          onChange={(isReadOnly) => setProjectReadOnly(services, project.ref, isReadOnly)}
        />
      </Group>
      {otherProjects.length > 0 && (
        <Group title="Switch to">
          {otherProjects.map(({ ref, name, region, wireStatus }) => (
            <ListRow
              key={ref}
              title={name}
              metadata={region}
              trailing={<ProjectStatusPill wireStatus={wireStatus} />}
              onPress={() => switchProject(ref)}
            />
          ))}
        </Group>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the touch target over the title above.
  button: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    marginTop: -space.xxl,
    paddingTop: space.xxl,
    marginBottom: -space.xs,
    paddingBottom: space.xs,
  },
  name: { flexShrink: 1 },
});
