// What the app and its libraries call, and Safari 15 or Chrome 90 lacks.
// It is a script of its own, since core-js breaks under Metro's inline requires.
import "core-js/modules/es.array.at";
import "core-js/modules/es.array.find-last";
import "core-js/modules/es.array.find-last-index";
import "core-js/modules/es.object.has-own";
