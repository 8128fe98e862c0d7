appId: org.alpinetours.app
name: The list jumps, searches, filters and sorts, also in airplane mode
tags: [airplane-mode]
onFlowComplete:
  - setAirplaneMode: disabled
---
- launchApp: { clearState: true, permissions: { location: deny } }
- tapOn: { id: tab-Tours }
- extendedWaitUntil: { visible: "3-Almen-Weg.*", timeout: 20000 }
- setAirplaneMode: enabled
- stopApp
- launchApp: { permissions: { location: deny } }
- tapOn: { id: tab-Tours }
- tapOn: { id: index-rail, point: "50%,99%" }
- assertVisible: "Zirmauer Joch - Passo Pradalba.*"
- takeScreenshot: tours-z
- tapOn: { id: tour-search }
- inputText: "%"
- assertVisible: No tours match
- hideKeyboard
- tapOn: { id: reset-filters }
- tapOn: { id: sort-button }
- assertVisible: { id: sort-distance, enabled: false }
- assertVisible: { id: distance-hint }
- takeScreenshot: acceptance-3
- tapOn: { id: sort-duration }
- swipe: { from: { id: tour-sport-high_alpine }, direction: LEFT }
- tapOn: { id: tour-sport-via_ferrata }
- assertNotVisible: ".*\\. Hike\\. .*"
- takeScreenshot: acceptance-2
- tapOn: { id: tour-row }
- assertVisible: Not downloaded
