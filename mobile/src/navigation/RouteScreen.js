import { useNavigationState } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { PlaceContext, Screen, useIsWide } from '../components/kit';
import { mayOpen } from './menu';

// A clerk's day piles up screens; those far down the history are drawn again only on the way back.
const SCREENS_KEPT = 5;
const PRELOAD_AFTER_MS = 3000;
const PRELOAD_GAP_MS = 100;
const NOT_LOADED = 'This screen is not on this device yet. Connect to the server and try again.';
const NOT_ALLOWED = {
  icon: 'lock-closed-outline',
  title: 'Not allowed',
  message: 'Your role cannot open this screen.',
};

const loaded = new Map();

async function loadScreen(definition) {
  loaded.set(definition.name, (await definition.load()).default);
}

/** Loads screens one by one in the background, so that they open at once and without signal. Gives a way to stop. */
export function preloadScreens(definitions) {
  const waiting = definitions.filter(({ name }) => !loaded.has(name));
  let timer = setTimeout(loadNext, PRELOAD_AFTER_MS);
  async function loadNext() {
    if (waiting.length === 0) return;
    // One that fails is tried again when it is opened.
    await loadScreen(waiting.shift()).catch(() => {});
    timer = setTimeout(loadNext, PRELOAD_GAP_MS);
  }
  return () => {
    waiting.length = 0;
    clearTimeout(timer);
  };
}

function LazyScreen({ definition, ...props }) {
  const [attempt, setAttempt] = useState({ number: 0 });
  const Content = loaded.get(definition.name);
  useEffect(() => {
    if (loaded.has(definition.name)) return;
    loadScreen(definition).then(
      () => setAttempt((last) => ({ ...last })),
      (error) => {
        console.error(error);
        setAttempt((last) => ({ ...last, error: NOT_LOADED }));
      },
    );
  }, [definition, attempt.number]);
  if (Content) return <Content {...props} />;
  return <Screen loading error={attempt.error} onRetry={() => setAttempt({ number: attempt.number + 1 })} />;
}

/** Loads a route's screen, checks the role, and tells the screen where it stands. */
export function RouteScreen({ definition, role, isTab = false, navigation, route }) {
  const wide = useIsWide();
  const position = (state) => state.routes.findIndex(({ key }) => key === route.key);
  const isFirst = useNavigationState((state) => position(state) === 0);
  const buried = useNavigationState((state) => !isTab && state.index - position(state) >= SCREENS_KEPT);
  const offersBack = !isTab && !isFirst && !(wide && definition.menu);
  const place = useMemo(
    () => ({ title: definition.title, aboveTabs: isTab, onBack: offersBack ? () => navigation.goBack() : undefined }),
    [definition, isTab, offersBack, navigation],
  );
  if (buried) return null;
  return (
    <PlaceContext value={place}>
      <ErrorBoundary>
        {mayOpen(definition, role) ? (
          <LazyScreen definition={definition} navigation={navigation} route={route} />
        ) : (
          <Screen empty={NOT_ALLOWED} />
        )}
      </ErrorBoundary>
    </PlaceContext>
  );
}
