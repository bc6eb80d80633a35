import "./offline.js";
import "./push.js";
