/** Simulates a process kill: from then on, guarded calls have no effect and never settle. */
export interface KillSwitch {
  killed: Promise<void>;
  killAfterCalls(callCount: number): void;
  guardMethods<Target extends object>(target: Target): Target;
}

export function createKillSwitch(): KillSwitch {
  let remainingCallCount = Infinity;
  let reportKill: () => void;

  return {
    killed: new Promise((resolve) => {
      reportKill = resolve;
    }),
    killAfterCalls(callCount) {
      remainingCallCount = callCount;
      if (callCount === 0) reportKill();
    },
    guardMethods: (target) =>
      new Proxy(target, {
        get:
          (_target, methodName) =>
          (...parameters: unknown[]) => {
            if (remainingCallCount-- > 0)
              return Reflect.apply(Reflect.get(target, methodName), target, parameters);
            reportKill();
            return new Promise(() => {});
          },
      }),
  };
}
