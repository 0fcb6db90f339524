package com.facebook.react.bridge

import android.content.Context
import standin.record

interface LifecycleEventListener {
  fun onHostResume()

  fun onHostPause()

  fun onHostDestroy()
}

class ReactApplicationContext : Context() {
  val listeners = mutableSetOf<LifecycleEventListener>()

  fun addLifecycleEventListener(listener: LifecycleEventListener) {
    listeners += listener
  }

  fun removeLifecycleEventListener(listener: LifecycleEventListener) {
    listeners -= listener
  }
}

class Promise {
  fun resolve(value: Any?) = record("resolve", value)

  fun reject(code: String?, throwable: Throwable?) = record("reject", code, throwable?.javaClass?.simpleName)
}

class ReadableArray(private val items: List<String>) {
  fun size() = items.size

  fun getDouble(index: Int) = items[index].toDouble()

  fun getString(index: Int): String? = items[index]
}

/** Reads fields such as `first.effect.timings` = `0,30`. */
class ReadableMap(private val fields: Map<String, String>, private val path: String = "") {
  fun getString(name: String): String? = fields[path + name]

  fun getBoolean(name: String) = fields.getValue(path + name).toBooleanStrict()

  fun getDouble(name: String) = fields.getValue(path + name).toDouble()

  fun getInt(name: String) = getDouble(name).toInt()

  fun getArray(name: String) = getString(name)?.let { ReadableArray(it.split(",")) }

  fun getMap(name: String): ReadableMap? {
    val inner = "$path$name."
    return if (fields.keys.any { it.startsWith(inner) }) ReadableMap(fields, inner) else null
  }
}

class WritableMap(fields: Map<String, Any?>) : Map<String, Any?> by fields

object Arguments {
  fun makeNativeMap(objects: Map<String, Any?>?) = WritableMap(objects.orEmpty())
}
