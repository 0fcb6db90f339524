package app.thrum.editor.specs

import com.facebook.react.bridge.Promise
import com.facebook.react.bridge.ReactApplicationContext
import com.facebook.react.bridge.ReadableMap
import com.facebook.react.bridge.WritableMap
import standin.record

/** In place of the Java class that codegen writes. */
abstract class NativeHapticEngineSpec(protected val reactApplicationContext: ReactApplicationContext) {
  open fun initialize() = Unit

  open fun invalidate() = Unit

  abstract fun capabilities(): WritableMap

  abstract fun warmUp()

  abstract fun play(plan: ReadableMap, loop: Boolean, playId: Double, promise: Promise)

  abstract fun stop()

  protected fun emitOnStopped(value: WritableMap) = record("stopped", value)
}
