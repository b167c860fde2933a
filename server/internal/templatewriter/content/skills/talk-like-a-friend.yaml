pages:
  recall:
    scene: { pose: think, mood: sad }
    simple: |
      {hero} was good at cheering up friends.
      “Oh, just stop it,” {they} told {themself}.
      That made it worse.
      + No friend would talk like that.
    rich: |
      Once, {hero} had sat with a crying classmate for a whole recess.
      “I hope you’re that nice to yourself,” the teacher had said.
      + It had seemed like a strange thing to hope.
      {they} gave it a quick try now, and what came out was “Oh, get over it.”
      The {feeling} only dug in deeper.
      + {they} would never have said that at recess.
  steps:
    scene: { pose: sit, mood: calm }
    simple: |
      “{thought},” {hero} kept thinking.
      What would {they} tell a friend?
      + {they} would use a warm voice.
      “I’m with you,” {they} told {themself}, and it helped.
    rich: |
      {hero} listened to what {they} kept telling {themself}: “{thought}.”
      {they} pictured a friend in the same spot, saying those same words.
      + The friend had {their} shoes on, and looked completely miserable.
      [young] {they} would scoot close and say, “This is hard, and I still like you.”
      [else] {they} would say, “That’s a lot to deal with, and I’m not going anywhere.”
      So {they} said it to {themself}, in the same voice, word for word.
      + It felt a little awkward for the first few words.
      The warm coat {they} always lent out fit {them} too.
  again:
    scene: { room: kitchen, pose: stand, mood: calm, prop: egg }
    simple: |
      One day, {hero} dropped an egg.
      “It’s okay, pal,” {they} told {themself}.
      “Eggs are slippery.”
      + Then {they} wiped it up.
    rich: |
      A few days later, an egg rolled out of {hero}’s hand and hit the floor.
      {they} had a rude name for {themself} all ready to go.
      + But {they} would not have used it on anyone else who dropped an egg.
      “Bad luck, those things have no handles,” {they} said instead.
      + It was surprisingly pleasant to have someone like that in the kitchen.
      Then {they} got a rag and helped {themself} clean up.
report:
  summaries:
    - "{hero} practiced “Talk like a friend”: noticing harsh self-talk and answering with the words a good friend would get."
    - "The skill was to talk like a friend, by asking “What would I say to someone I care about?” and then saying exactly that to yourself."
  questions:
    - "What would you say to a friend who had the same day as you?"
    - "Is it easier to be kind to a friend or to yourself? Why do you think that is?"
  tips:
    - "When you hear self-criticism, ask gently what {hero} would tell a friend, and wait for the answer."
    - "After a small mistake of your own, let {hero} hear you speak to yourself kindly."
