ages: young
title: "{hero} and the {companion.kind} Who Felt the Same"
before_skill:
  - length: short
    scene: { pose: think, mood: worried }
    simple: |
      {premise}
      So {hero} daydreamed about {land}.
      There, {companion} the {companion.kind} felt the same.
      + The {feeling} made them both droop.
    rich: |
      {premise}
      {hero} wanted to be somewhere else, so {they} daydreamed {their} way to {land}.
      No one there would know a thing about {trouble}.
      But at {place1} {they} found {a companion.kind} named {companion}, whose {companion.part} was drooping.
      + Even {a companion.kind} can have a bad day, and this was clearly one of those.
      “I’m all full of {feeling},” said {companion}.
  - length: medium
    scene: { place: 2, pose: walk, mood: surprised, companion: worried }
    simple: |
      {companion} told {hero} the whole tale.
      It was a lot like {hero}’s own!
      But {hero} did not say so.
      + “How odd,” was all {they} said.
    rich: |
      They went along to {place2}, and {companion} told {hero} the whole tale.
      It had more {crowd} in it, but the rest was just like {their} own.
      {they} knew what was coming next before {companion} even said it.
      + It gave {them} a funny feeling, like meeting someone who has on your coat.
      “I bet that’s never happened to you,” said {companion}.
      “Hm,” said {hero}, and looked hard at {a thing}.
  - length: medium
    scene: { place: 2, pose: hold, mood: determined, companion: worried, prop: basket }
    simple: |
      {hero} brought a big pile of {food}.
      [interest] {companion} munched while {hero} talked about {interest}.
      [else] {companion} ate them all.
      But {companion} was still full of {feeling}.
      + “Hic,” said {companion}.
    rich: |
      {hero} wanted to fix it fast, so {they} brought a heap of {food}.
      [interest] {they} told {companion} all the best things {they} knew about {interest}.
      [else] {they} told {companion} the best joke {they} knew, with all the voices.
      {companion} ate and listened, and was very polite about both.
      “Is it gone now?” asked {hero}.
      + {companion} shut both eyes and had a careful feel around inside.
      “No, it’s just the same, but with crumbs on it.”
  - length: long
    scene: { place: 1, pose: sit, mood: sad, companion: worried }
    simple: |
      “{thought},” said {companion}.
      “That’s not so!” said {hero}.
      It was odd to hear it out loud.
      + {hero} had thought the same thing.
    rich: |
      “Do you know what I keep thinking?” asked {companion}.
      “I keep thinking, ‘{thought}.’”
      “But that’s not so!” said {hero}, before {they} could stop.
      {they} had said those same words to {themself}, lots of times.
      They sounded much less true when they came out of {a companion.kind}.
      + In fact, {they} felt quite cross that anyone should have to think them.
  - length: short
    scene: { place: 3, pose: think, mood: sad, companion: worried }
    simple: |
      “Just stop feeling it,” {hero} told {companion}.
      That did not help at all.
      “You look far away,” said {adult.with_role}.
      + {hero} needed a better way to help.
    rich: |
      “Just act like it isn’t there,” said {hero}.
      {companion} tried that all the way to {place3}, and drooped even lower.
      “Is this how you do it?” asked {companion}.
      It was how {hero} did it, and it had not worked once.
      + {they} could not leave a friend with advice as leaky as that.
      “Wait here,” {they} said, and blinked back to real life, where {adult.with_role} was close by.
after_skill:
  - length: short
    scene: { place: 3, pose: stand, mood: determined, companion: happy }
    simple: |
      {hero} taught {companion} to do that, too.
      “Now get a grown-up, and {step},” {they} said.
      “I will if you will,” said {companion}.
      + The two shook on it.
    rich: |
      {hero} dreamed {their} way back and showed {companion} just what {they} had done.
      “I have the same trouble as you, so I tested it,” {they} said.
      “It’s okay to feel it, but you should have a grown-up with you.”
      “And after that, I think you could {step}.”
      + It was odd how easy it was to see, when the trouble was someone else’s.
      “I will if you will,” said {companion}.
  - length: long
    scene: { place: 1, pose: wave, mood: happy, companion: happy }
    simple: |
      {companion} knew a wise old {local}.
      Off {companion.they} {companion.moved} to ask for help.
      {hero} waved until {companion.they} was gone.
      + A deal was a deal.
    rich: |
      {companion} knew a wise old {local} who lived just past {place1}.
      “What if I get there and still feel like this?”
      “Then you’ll feel like this with some company,” said {hero}.
      {companion} thought that over, and then {companion.they} {companion.moved} off to knock.
      + The drooping {companion.part} had come up about halfway, which was a start.
      That left just one half of the deal to go.
  - length: medium
    scene: { pose: stand, mood: calm }
    simple: |
      “Where did you go?” asked {adult}.
      “I was helping {a companion.kind},” said {hero}.
      “Now I need some help, too.”
      + {adult} was all ears.
    rich: |
      “You looked like you were a long way off,” said {adult}.
      “I was in {land}, helping {a companion.kind},” said {hero}.
      “And what did you tell this friend of yours?”
      {hero} said it all again, and it still sounded right.
      + It sounded even more right with a real grown-up nodding along.
      + “That’s good advice, and I know someone else who might like it,” said {adult}.
  - length: short
    scene: { pose: stand, mood: calm }
    simple: |
      {hero} let {adult} help.
      {outcome}
      In the daydream, {companion} cheered.
      + {companion} had found help, too.
    rich: |
      {hero} kept {their} half of the deal, and let {adult} help.
      {outcome}
      Some of the {feeling} was left, but {they} knew someone else who had some too.
      + It was nice to think of them both doing the same hard thing on the same day.
      {they} held still and listened as hard as {they} could.
      From a long way off came one small, glad “{sound}.”
  - length: long
    scene: { room: bedroom, pose: hold, mood: happy, prop: crayons }
    simple: |
      At home, {hero} drew a card for {companion}.
      It said, “Me too.”
      {they} stuck it where {a companion.kind} would look.
      + That was up by the window.
    rich: |
      At home, {hero} made a card to send to {land}.
      {they} drew {a companion.kind} on the front, with the {companion.part} held high.
      + {they} put {themself} next to it, just a bit too tall.
      Inside {they} put, “I did it too, and come get me if it comes back.”
      + There was no stamp in the house that would take it quite that far.
      Then {they} stood it in the window, facing out, where {companion} could read it.
report:
  summaries:
    - "In today’s made-up story about {trouble}, {hero} imagined a friend who felt the same {feeling}. “Don’t feel it” was poor advice, so {hero} found better advice and then followed it, with an adult’s help."
    - "We read a made-up story about {trouble}, in which {hero} helped a daydream friend with the same problem. They made a deal to get a grown-up and take one step each."
  questions:
    - "What was the first advice that {hero} gave? Why was the second advice better?"
    - "What would you tell a friend who felt the way you sometimes do?"
