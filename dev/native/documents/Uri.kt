package android.net

data class Uri(val documentId: String)
