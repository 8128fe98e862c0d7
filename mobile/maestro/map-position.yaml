appId: org.alpinetours.app
name: Locate explains a refusal, and goes to the position once allowed
---
- launchApp: { clearState: true, permissions: { all: deny } }
- tapOn: { id: map-locate }
- tapOn: { text: "Don.t [Aa]llow", optional: true }
- assertVisible: { id: position-settings }
- launchApp: { permissions: { all: allow } }
- setLocation: { latitude: 47.0725, longitude: 11.399 }
- tapOn: { id: map-locate }
- extendedWaitUntil: { notVisible: { id: position-notice }, timeout: 30000 }
- assertVisible: Stop following my position
- takeScreenshot: map-position
