import {QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import fc from 'fast-check';
import {
  useConversation,
  useConversationList,
} from '../../src/hooks/chat/useConversations';
import {useRecentMessages} from '../../src/hooks/chat/useMessages';
import {startLiveConnection} from '../../src/hooks/live/startLiveConnection';
import {useMe} from '../../src/hooks/session/useMe';
import {
  enqueueMessage,
  getQueuedMessages,
  retryQueuedMessage,
} from '../../src/store/chat/messageQueue';
import {queryClient} from '../../src/store/queryClient';
import {endSession} from '../../src/store/session';
import {createServices} from '../support';
import {
  CONVERSATION_ID,
  PAGE_SIZE,
  PARTNER_ID,
  SESSION,
  USER_ID,
} from './support/factories';
import {signIn} from './support/signIn';
import {SimulatedServer} from './support/SimulatedServer';

const SEED = 20270412;
const RUN_COUNT = 150;
/** Longer than the largest backoff plus the retries of failed refreshes. */
const SETTLE_SECONDS = 90;

function useClientState() {
  return {
    messages: useRecentMessages(CONVERSATION_ID).data,
    conversations: useConversationList().data,
    partnerReadNumber:
      useConversation(CONVERSATION_ID).data?.partner_read_sequence_number,
    me: useMe().data,
  };
}

class Simulation {
  server = new SimulatedServer();
  typedBodies: string[] = [];
  retriedBodies = new Set<string>();
  stopConnection = startLiveConnection(SESSION);

  typeMessage() {
    const body = `typed ${this.typedBodies.length}`;
    this.typedBodies.push(body);
    enqueueMessage(CONVERSATION_ID, body);
  }

  retryFailedMessages() {
    for (const {clientId, body, status} of getQueuedMessages()) {
      if (status === 'failed') {
        this.retriedBodies.add(body);
        retryQueuedMessage(clientId);
      }
    }
  }

  restartConnection() {
    this.stopConnection();
    this.stopConnection = startLiveConnection(SESSION);
  }

  async runWithoutFaults(secondCount: number) {
    for (let second = 0; second < secondCount; second += 1) {
      this.retryFailedMessages();
      this.server.processInboundFrames();
      this.server.deliverFrames();
      await jest.advanceTimersByTimeAsync(1000);
    }
  }
}

const STEPS: Record<string, (simulation: Simulation) => unknown> = {
  typeMessage: simulation => simulation.typeMessage(),
  tapRetry: simulation => simulation.retryFailedMessages(),
  restartConnection: simulation => simulation.restartConnection(),
  sendFromPartner: ({server}) => server.storeMessage({}),
  sendBurstFromPartner: ({server}) =>
    Array.from({length: PAGE_SIZE + 10}, () => server.storeMessage({})),
  sendFromOtherDevice: ({server}) => server.storeMessage({sender_id: USER_ID}),
  readAsPartner: ({server}) => server.markAsRead(PARTNER_ID),
  readOnOtherDevice: ({server}) => server.markAsRead(USER_ID),
  processInboundFrames: ({server}) => server.processInboundFrames(),
  deliverOneFrame: ({server}) => server.deliverFrames({frameCount: 1}),
  deliverDuplicates: ({server}) => server.deliverFrames({isDuplicated: true}),
  exchangeFrames: ({server}) => {
    server.processInboundFrames();
    server.deliverFrames();
  },
  disconnect: ({server}) => server.disconnect(),
  failRequests: ({server}) => (server.failingRequestCount = 4),
  runWithoutFaults: simulation => simulation.runWithoutFaults(8),
  advance300Ms: () => jest.advanceTimersByTimeAsync(300),
  advance2Seconds: () => jest.advanceTimersByTimeAsync(2000),
  advance12Seconds: () => jest.advanceTimersByTimeAsync(12_000),
};

async function runSteps(stepNames: string[]) {
  await signIn();
  const simulation = new Simulation();
  const {result, unmount} = renderHook(useClientState, {
    wrapper: ({children}) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  await act(async () => {
    for (const stepName of stepNames) {
      await STEPS[stepName](simulation);
      await jest.advanceTimersByTimeAsync(1);
    }
    await simulation.runWithoutFaults(SETTLE_SECONDS);
  });
  const clientState = {...result.current, queue: getQueuedMessages()};
  unmount();
  await endSession(createServices().tokenStorage);
  return {clientState, simulation};
}

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('equals a fresh fetch after drops, duplicates and reconnects', async () => {
  const stepLists = fc.array(fc.constantFrom(...Object.keys(STEPS)), {
    maxLength: 50,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(stepLists, async stepNames => {
      const {clientState, simulation} = await runSteps(stepNames);

      const {server, typedBodies, retriedBodies} = simulation;
      const conversation = server.getConversation();
      const windowLength = Math.max(PAGE_SIZE, clientState.messages.length);
      expect(clientState).toMatchObject({
        messages: server.messages.slice(-windowLength),
        conversations: [conversation],
        partnerReadNumber: conversation.partner_read_sequence_number,
        me: server.getMe(),
        queue: [],
      });

      const storedBodies = server.messages
        .map(({body}) => body)
        .filter(body => typedBodies.includes(body));
      expect([...storedBodies].sort()).toEqual([...typedBodies].sort());
      // Only a message that failed and was retried may be overtaken.
      const isNotRetried = (body: string) => !retriedBodies.has(body);
      expect(storedBodies.filter(isNotRetried)).toEqual(
        typedBodies.filter(isNotRetried),
      );
    }),
    {seed: SEED, numRuns: RUN_COUNT},
  );
});
