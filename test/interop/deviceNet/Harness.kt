package app.culvert.devicenet

import java.util.Base64
import kotlin.system.exitProcess

/** Stands where DeviceNetModule does on a phone: a call is a line of words on stdin, and a reply a line of JSON. */
fun main() {
  val net = DeviceNet()
  System.`in`.bufferedReader().forEachLine { line ->
    val words = line.split(" ")
    dispatch(net, words[1], Arguments(words.drop(2).iterator()), JsonReply(words[0]))
  }
  exitProcess(0)
}

private fun dispatch(net: DeviceNet, name: String, next: Arguments, reply: Reply) = when (name) {
  "connect" -> net.connect(next.int(), next.text(), next.int(), reply)
  "read" -> net.read(next.int(), reply)
  "write" -> net.write(next.int(), next.bytes(), reply)
  "listen" -> net.listen(next.int(), reply)
  "accept" -> net.accept(next.int(), next.int(), reply)
  "exchangeDatagram" -> net.exchangeDatagram(next.text(), next.int(), next.bytes(), next.int(), reply)
  "startTls" -> net.startTls(next.int(), next.text(), next.text() == "true", reply)
  "handshake" -> net.handshake(next.int(), next.bytes(), reply)
  "encrypt" -> net.encrypt(next.int(), next.bytes(), reply)
  "decrypt" -> net.decrypt(next.int(), next.bytes(), reply)
  "close" -> reply.settle { net.close(next.int()) }
  else -> error("There is no function $name")
}

private class Arguments(private val words: Iterator<String>) {
  fun text() = words.next()

  fun int() = text().toInt()

  fun bytes(): ByteArray = Base64.getDecoder().decode(text())
}

private class JsonReply(private val id: String) : Reply {
  override fun resolve(value: Any?) = println("""{"id":$id,"value":${json(value)}}""")

  override fun reject(code: String, cause: Exception) =
    println("""{"id":$id,"code":"$code","cause":${json(cause.toString().toByteArray())}}""")

  private fun json(value: Any?): String = when (value) {
    is ByteArray -> """{"base64":"${Base64.getEncoder().encodeToString(value)}"}"""
    is Map<*, *> -> value.entries.joinToString(",", "{", "}") { "\"${it.key}\":${json(it.value)}" }
    is Unit -> "null"
    else -> value.toString()
  }
}
