appId: org.alpinetours.app
name: A stage tour reads out its profile and lists its stages
---
- launchApp
- tapOn: { id: tab-Tours }
- tapOn: { id: tour-search }
- inputText: velmtaler hoehenweg
- tapOn: ".*3 stages.*"
- scrollUntilVisible: { element: { id: profile } }
- swipe: { from: { id: profile }, direction: RIGHT }
- assertNotVisible: Drag to read
- scrollUntilVisible: { element: { id: stage-row, index: 2 } }
- takeScreenshot: acceptance-4
- tapOn: { id: stage-row, index: 1 }
- scrollUntilVisible: { element: "Stage 2 of Velmtaler Höhenweg" }
