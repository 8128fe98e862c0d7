appId: org.alpinetours.app
name: Emergency opens on a fresh install in airplane mode, and shows the position
tags: [airplane-mode]
onFlowComplete:
  - setAirplaneMode: disabled
---
# The call button is never pressed: it would dial 112.
- setAirplaneMode: enabled
- launchApp: { clearState: true, permissions: { all: allow } }
- tapOn: { id: map-sos }
- assertVisible: Call 112
- setLocation: { latitude: 47.4211, longitude: 10.9863 }
- extendedWaitUntil: { visible: "47.42110, 10.98630", timeout: 30000 }
- takeScreenshot: emergency
