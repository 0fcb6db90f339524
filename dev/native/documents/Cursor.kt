package android.database

import java.io.Closeable

abstract class ContentObserver(val handler: Any?) {
  open fun onChange(selfChange: Boolean) {}
}

class Extras(private val values: Map<String, Any>) {
  fun getBoolean(key: String): Boolean = values[key] == true
  fun getString(key: String): String? = values[key] as String?
}

class Cursor(private val rows: List<Map<String, Any?>>, val extras: Extras = Extras(emptyMap())) : Closeable {
  private var position = -1
  var observer: ContentObserver? = null

  private fun at(index: Int): Any? = rows[position].values.elementAt(index)

  fun moveToFirst(): Boolean = moveToNext()
  fun moveToNext(): Boolean = ++position < rows.size
  fun getColumnIndex(name: String): Int = rows[position].keys.indexOf(name)
  fun isNull(index: Int): Boolean = at(index) == null
  fun getString(index: Int): String? = at(index) as String?
  fun getLong(index: Int): Long = (at(index) as Number).toLong()

  fun registerContentObserver(observer: ContentObserver) {
    this.observer = observer
  }

  override fun close() {
    observer = null
  }
}
