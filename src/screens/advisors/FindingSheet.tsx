import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Finding } from '../../api/advisors';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useProject } from '../../hooks/useProject';
import { useServices } from '../../services/ServicesContext';
import type { ColorName } from '../../theme';
import { getFindingSubject, LEVEL_APPEARANCES } from './findingAppearance';
import { getFindingLink, getGuideUrl } from './findingLinks';

export function FindingSheet({ finding, onClose }: { finding: Finding; onClose: () => void }): ReactElement {
  const { sharing } = useServices();
  const link = getFindingLink(useProject().ref, finding);
  const guideUrl = getGuideUrl(finding);
  const { icon, tone } = LEVEL_APPEARANCES[finding.level];

  function openLink(): void {
    onClose();
    if ('href' in link) router.navigate(link.href);
    else void sharing.openUrl(link.url);
  }

  const linkButton = { label: link.label, onPress: openLink };
  return (
    <Sheet
      title={finding.title}
      subtitle={getFindingSubject(finding)}
      icon={icon}
      tone={tone}
      onClose={onClose}
      footer={
        guideUrl ? (
          <ButtonRow
            secondary={{ label: 'Guide', icon: 'open-outline', onPress: () => sharing.openUrl(guideUrl) }}
            primary={linkButton}
          />
        ) : (
          <Button {...linkButton} />
        )
      }
    >
      <Paragraph text={finding.detail} color="onSurface" />
      <Paragraph text={finding.description} color="onSurfaceMuted" />
      {!guideUrl && <Paragraph text={finding.remediation} color="onSurfaceMuted" />}
    </Sheet>
  );
}

/** Sets the Markdown code spans of `text` in the mono face. */
function Paragraph({ text, color }: { text: string; color: ColorName }): ReactElement | null {
  if (text === '') return null;
  return (
    <Text variant="detail" color={color} selectable>
      {text.split(/`([^`]+)`/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="monoCode" color="accent">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
