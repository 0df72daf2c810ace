import {getDoorway} from '@gate-finder/common/gates';
import {screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {GuidanceCard} from '../../src/components/guidance/GuidanceCard';
import {
  createSavedGate,
  createTestServices,
  emitFix,
  renderApp,
} from './renderApp';

function listHostElements(root) {
  return root.findAll(element => typeof element.type === 'string');
}

/**
 * Launches Home en route to gate 79. The returned function delivers one fix
 * and reports what React rendered for it.
 */
export async function createFixRenderProbe() {
  const services = createTestServices({savedGates: [createSavedGate('mk-79')]});
  let commitCount = 0;
  await renderApp(services, ({children}) => (
    <Profiler id="app" onRender={() => (commitCount += 1)}>
      {children}
    </Profiler>
  ));
  await emitFix(services, getDoorway('mk-5'));

  return async doorway => {
    // React gives an element a new props object each time it renders it.
    const previousProps = new Set(
      listHostElements(screen.root).map(element => element.props),
    );
    commitCount = 0;

    await emitFix(services, doorway);

    const countRendered = root =>
      listHostElements(root).filter(
        element => !previousProps.has(element.props),
      ).length;
    const insideCardCount = countRendered(screen.root.findByType(GuidanceCard));
    return {
      commitCount,
      insideCardCount,
      outsideCardCount: countRendered(screen.root) - insideCardCount,
    };
  };
}
