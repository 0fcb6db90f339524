/** Names that the exported type already uses, so that no pattern of a set may take them. */
export const SWIFT_MEMBERS = [
  'activePlayers',
  'allCases',
  'continuous',
  'curve',
  'hapticEngine',
  'hashValue',
  'levels',
  'playLayers',
  'prepare',
  'startedEngine',
  'stop',
  'transient',
];

/**
 * The members that every export shares. They live inside its type, so that two exports can sit in one
 * project or one file. Starting the engine at each play takes the place of stop and reset handlers, which
 * Core Haptics would call away from the main actor.
 */
export const SWIFT_PLAYER = `    /// Starts the engine ahead of time, so that the first play isn't delayed.
    @MainActor static func prepare() {
        _ = try? startedEngine()
    }

    @MainActor static func stop() {
        for player in activePlayers {
            player.isMuted = true  // Also silences one that is just about to start.
            try? player.stop(atTime: CHHapticTimeImmediate)
            try? player.cancel()
        }
        activePlayers = []
    }

    // MARK: - Player

    @MainActor private static var hapticEngine: CHHapticEngine?
    @MainActor private static var activePlayers: [any CHHapticPatternPlayer] = []

    /// A curve shapes every event of its pattern, so each layer has its own pattern and player.
    @MainActor private static func playLayers(_ layers: [CHHapticPattern]) throws {
        stop()
        guard let engine = try startedEngine() else { return }
        activePlayers = try layers.map { try engine.makePlayer(with: $0) }
        let start = engine.currentTime + 0.01  // Just ahead, so that the layers start together.
        for player in activePlayers { try player.start(atTime: start) }
    }

    /// Also restarts or replaces the engine after an app switch or a reset. Nil without haptics hardware.
    @MainActor private static func startedEngine() throws -> CHHapticEngine? {
        guard CHHapticEngine.capabilitiesForHardware().supportsHaptics else { return nil }
        if let engine = hapticEngine, (try? engine.start()) != nil { return engine }
        let engine = try CHHapticEngine()
        engine.playsHapticsOnly = true
        engine.isAutoShutdownEnabled = true
        try engine.start()
        hapticEngine = engine
        return engine
    }

    private static func transient(at time: TimeInterval, intensity: Float, sharpness: Float) -> CHHapticEvent {
        CHHapticEvent(eventType: .hapticTransient, parameters: levels(intensity, sharpness), relativeTime: time)
    }

    private static func continuous(
        at time: TimeInterval, duration: TimeInterval, intensity: Float, sharpness: Float
    ) -> CHHapticEvent {
        CHHapticEvent(
            eventType: .hapticContinuous, parameters: levels(intensity, sharpness),
            relativeTime: time, duration: duration)
    }

    private static func levels(_ intensity: Float, _ sharpness: Float) -> [CHHapticEventParameter] {
        [
            CHHapticEventParameter(parameterID: .hapticIntensity, value: intensity),
            CHHapticEventParameter(parameterID: .hapticSharpness, value: sharpness),
        ]
    }

    /// Point times count from the curve's own. Intensity values multiply an event's; sharpness values add.
    private static func curve(
        _ control: CHHapticDynamicParameter.ID, at time: TimeInterval, _ points: [(TimeInterval, Float)]
    ) -> CHHapticParameterCurve {
        let controlPoints = points.map { CHHapticParameterCurve.ControlPoint(relativeTime: $0.0, value: $0.1) }
        return CHHapticParameterCurve(parameterID: control, controlPoints: controlPoints, relativeTime: time)
    }`;
