ages: any
best_ages: { min: 2, max: 9 }
gentle: true
structure: growing sound
tones: [calm, curious]
needs: [settle, courage]
topics: [rain, clouds, weather, storms]
title: "The Cloud’s First Day"
refrain: Little by little
feat: taught a cloud to rain
join_in: Everyone makes rain, tapping one finger on a palm, then two, then all, and says “Little by little.”
departure:
  simple: |
    Then a dry, dusty wind blew in.
    It swept them off to {land}.
  rich: |
    That was when a dry, dusty wind came in and tugged at every sleeve.
    + It seemed to be asking for help, in the only way it could.
    It led {hero} to {land}, where every flower hung its head.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: worried, prop: flower }
    simple: |
      {team} met {companion}, a thirsty {companion.kind}.
      [robots] {team} found a baby cloud, hiding indoors.
      [else] {team} found a baby cloud.
      + It was hiding, but not very well.
      “I don’t know how to rain,” it said.
    rich: |
      {team} found {a companion.kind} named {companion} fanning a limp flower.
      “We sent for a cloud,” {companion.they} said, “but I think it’s new.”
      + It had come with the tag still on, and had not let go of one drop.
      [robots] {team} found it hiding in {place1}, and it would not come out.
      [else] {team} spotted it, trying to hide behind {tall}.
      “It’s my first day,” said the cloud, “and I don’t know how to rain.”
      + It was so full of water that it sloshed when it spoke.
  - length: medium
    scene: { place: 1, pose: hold, mood: surprised, companion: happy, prop: book }
    simple: |
      {team} read to it from a weather book.
      The cloud shut its eyes and tried.
      + It puffed up, gray and round.
      Down came one wet sock.
    rich: |
      {team} found a book on weather and read the main parts out loud.
      “It says that you just let something fall,” said {team}.
      + The cloud nodded all the way through, as if it knew what was going on.
      The cloud screwed up its face, turned dark gray, and dropped a sock.
      “That was not it, was it?” the cloud asked in a small voice.
      + No one knew whose sock it was, and no one ever found out.
  - length: long
    scene: { place: 1, pose: hold, mood: happy, companion: worried }
    simple: |
      {team} told it a sad, sad tale.
      {team} cut up an onion.
      + Would a good cry do the trick?
      But only {companion} cried.
    rich: |
      Rain is a bit like crying, so {team} told a sad story.
      It was about a sock, far from home, that had lost its twin.
      + There was a part near the end with a violin in it.
      {team} chopped an onion at the same time, to be safe.
      {companion} sobbed for ten minutes, but the cloud stayed quite dry.
      + It did say that it hoped things would work out for the sock.
  - length: short
    scene: { place: 1, pose: hold, mood: worried, companion: worried, prop: umbrella }
    simple: |
      [calm] {team} said, “Try a big storm.”
      [else] {team} cheered, “Do a big storm!”
      [interest] {team} held an umbrella with pictures of {interest}.
      [else] {team} held up an umbrella.
      + They all looked up and waited.
      But the cloud got scared, and shrank.
    rich: |
      [calm] “Just picture a nice, big storm,” said {team}, to be kind.
      [else] “Go for it, give us a huge storm!” cheered {team}.
      {team} put up an umbrella, to show faith in it.
      + A hundred {crowd} came out with soap and towels and stood in rows.
      The cloud looked down at all those faces and went as white as wool.
      “A storm is a million drops,” it said, “and I can’t do a million.”
      + It pulled in its edges until it was no bigger than a pillow.
  - length: long
    scene: { place: 1, pose: sit, mood: calm, companion: worried }
    simple: |
      “Maybe I should just be fog,” it said.
      It sank down to the ground.
      + It felt cool and soft and sad.
      {team} sat with it for a while.
    rich: |
      “Maybe I should give up and be fog,” said the cloud.
      It sank lower and lower, until it was lying on their shoes.
      + “No one expects much from fog, and it gets to stay in bed.”
      {team} sat down in the cool, damp middle of it.
      “We have all had a first day,” said {team}, “and they’re hard.”
      + The cloud did not answer, but it rose by about an inch.
  - length: medium
    scene: { place: 1, pose: think, mood: surprised, companion: worried, prop: flower }
    simple: |
      {team} thought hard, with one tapping finger.
      Tap, tap, tap, it went.
      + The cloud leaned in to hear.
      “What is that nice, small sound?” asked the cloud.
    rich: |
      For a while {team} sat thinking, and one finger began to tap.
      It made the smallest of sounds, with a long wait in between.
      + It was the kind of thing a hand does when no one is in charge of it.
      The cloud drifted over and hung there, listening hard.
      “What is that?” it asked, “and why do I feel as if I know it?”
      + The children looked at the finger, and then they looked at each other.
  - length: short
    scene: { place: 1, pose: sit, mood: happy, companion: happy, prop: umbrella }
    simple: |
      [funny] “Try just one drip,” said {team}.
      [else] “Try just one drop,” said {team}.
      “{refrain},” said {team}, and plip, one fell!
      + Two fingers tapped, and two drops fell.
      “{refrain},” they all said, and down came the rain!
    rich: |
      [interest] “We learned about {interest} one thing at a time,” said {team}.
      [else] “No one does a million, so just do one,” said {team}.
      “{refrain},” said {team}, tapping one finger, and plip went a drop.
      + The cloud stared at it and asked, “Was that me?”
      Two fingers tapped, then three, and the cloud kept up with them.
      “{refrain},” they all said, with every finger going, and it poured.
      + It was real rain, the soft, steady kind that smells like a garden.
  - length: long
    scene: { place: 1, pose: cheer, mood: happy, companion: happy, prop: umbrella }
    simple: |
      {team} showed it how to drum on knees.
      {team} showed it how to rumble.
      + The cloud took a big, deep breath.
      Its first thunder went, “Mew.”
    rich: |
      Now the cloud wanted to learn it all, so {team} drummed on knees.
      That made the fat, splashy kind of rain that bounces back up.
      + {companion} {companion.moved} through every puddle, and then did them all again.
      Next, {team} taught it thunder, with a low, rolling growl.
      The cloud swelled up, shook all over, and said, “Mew.”
      + They all agreed that it was very good, for a first thunder.
  - length: long
    scene: { place: 1, pose: sit, mood: calm, companion: sleepy }
    simple: |
      “How do I stop?” called the cloud.
      {team} tapped slow, then slower.
      + Three fingers, two fingers, one.
      “{refrain},” it dripped, and was done.
    rich: |
      “This is great,” called the cloud, “but how do I turn it off?”
      The water was up to their ankles, and the sock was sailing by.
      + It had not crossed anyone’s mind to cover that part.
      {team} went from five fingers to four, and on down to one.
      “{refrain},” dripped the cloud, until there was only a hush.
      + One last drop hung on for a while, then landed on {companion}.
  - length: medium
    scene: { place: 1, pose: hold, mood: happy, companion: happy, prop: flower }
    simple: |
      Up stood the dry plants, one by one.
      {team} heard them gulp and sigh.
      + {companion} gave each leaf a kiss.
      “I made that mud,” said the proud cloud.
    rich: |
      All over {land}, the flowers drank deep and stood up straight.
      {team} bent close and could hear them go gulp, gulp, ah.
      + {team} helped {companion} tip the water out of {a container}.
      The cloud floated to and fro, gazing down at its work.
      “Do you see that mud?” it said to everyone, “I made that.”
      + It asked if it could come back on Friday and try some drizzle.
return:
  simple: |
    The cloud made a rainbow, and they slid back.
  rich: |
    Then, without being taught at all, the cloud made a rainbow.
    + It did one color at a time, and it only had to redo the green.
    The far end came down just where {hero} had started, so over they went.
