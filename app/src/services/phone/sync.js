/** What runs by itself on a phone. Background tasks are defined as this loads, before any screen. */
import "./lock";
import "./periodicFetch";
import "./screenshots";
import "./shortcuts";
import "./stayConnected";
import "./widget";
