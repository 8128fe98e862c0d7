appId: org.alpinetours.app
name: Navigation says how far the tour is, and works in airplane mode
tags: [airplane-mode]
onFlowComplete:
  - setAirplaneMode: disabled
---
- launchApp: { clearState: true, permissions: { all: allow } }
- setLocation: { latitude: 47.27, longitude: 11.39 }
- tapOn: { id: tab-Tours }
- tapOn: { id: tour-row }
- scrollUntilVisible: { element: { id: navigate-start } }
- tapOn: { id: navigate-start }
- extendedWaitUntil: { visible: You are far from this tour, timeout: 30000 }
- setAirplaneMode: enabled
- tapOn: { id: navigate-reverse }
- assertVisible: "Reversed.*"
- takeScreenshot: navigate
- tapOn: { id: navigate-end }
- assertVisible: { id: navigate-start }
