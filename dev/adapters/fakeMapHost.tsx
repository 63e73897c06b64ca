import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { HostMessage, PageMessage } from '../../map/messages';
import type { MapHost, MapHostProps, MapScene } from '../../src/models/map';

interface FakePage {
  messages: HostMessage[];
  emit(message: PageMessage): void;
  terminate(): void;
}

/** Each method acts on the page that was mounted last. Call `emit` and `terminate` in `act`. */
export interface FakeMapHost extends MapHost {
  getScene(): MapScene | undefined;
  /** Returns the messages that the page has received. */
  getMessages(): HostMessage[];
  emit(message: PageMessage): void;
  /** Kills the page's render process. */
  terminate(): void;
}

/**
 * Records what the app sends to the map. A vehicle is a button named by its label, with the test
 * id `map-vehicle`. A stop is a pressable with the test id `map-stop-<id>` and no text, so that
 * it does not match queries for the panels' stop names.
 */
export function createFakeMapHost(): FakeMapHost {
  let pages: FakePage[] = [];

  function getLastPage(): FakePage {
    const page = pages.at(-1);
    if (!page) throw new Error('No map page is mounted.');
    return page;
  }

  function FakeMapView({ ref, onMessage, onTerminate }: MapHostProps) {
    const [scene, setScene] = useState<MapScene>();
    const [messages] = useState<HostMessage[]>([]);
    const emit = (message: PageMessage): void => onMessage(JSON.stringify(message));
    const emitFromEffect = useEffectEvent(emit);
    const terminateFromEffect = useEffectEvent(onTerminate);

    useImperativeHandle(
      ref,
      () => ({
        postMessage(text) {
          const message: HostMessage = JSON.parse(text);
          messages.push(message);
          if (message.type === 'scene') setScene(mergeScenes(messages));
        },
      }),
      [messages],
    );

    useEffect(() => {
      const page: FakePage = {
        messages,
        emit: (message) => emitFromEffect(message),
        terminate: () => terminateFromEffect(),
      };
      pages.push(page);
      page.emit({ type: 'ready' });
      page.emit({ type: 'loaded' });
      return () => {
        pages = pages.filter((otherPage) => otherPage !== page);
      };
    }, [messages]);

    return (
      <View testID="map">
        {scene?.vehicles.map(({ id, label }) => (
          <Pressable
            key={id}
            role="button"
            testID="map-vehicle"
            onPress={() => emit({ type: 'vehiclePress', id })}
          >
            <Text>{label}</Text>
          </Pressable>
        ))}
        {scene?.stops.map(({ id }, index) => (
          <Pressable
            key={index}
            testID={`map-stop-${id}`}
            onPress={() => emit({ type: 'stopPress', id })}
          />
        ))}
      </View>
    );
  }

  return {
    View: FakeMapView,
    readTileRange: async (_offset, length) => new Uint8Array(length),
    getScene: () => mergeScenes(getLastPage().messages),
    getMessages: () => getLastPage().messages,
    emit: (message) => getLastPage().emit(message),
    terminate: () => getLastPage().terminate(),
  };
}

function mergeScenes(messages: HostMessage[]): MapScene | undefined {
  const changes = messages.flatMap((message) => (message.type === 'scene' ? message.changes : []));
  return changes.length > 0 ? Object.assign({}, ...changes) : undefined;
}
