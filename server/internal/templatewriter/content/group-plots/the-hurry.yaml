ages: any
best_ages: { min: 4, max: 10 }
structure: freeze game
tones: [funny, calm]
needs: [settle, cool_down]
topics: [wind, whirlwind, chase]
title: "The Runaway Hurry"
refrain: No hurry, no worry
feat: stopped a runaway Hurry
join_in: Everyone rolls their hands fast, then freezes like a statue and says “No hurry, no worry.”
departure:
  simple: |
    Then a wild little wind whizzed by.
    It spun them off to {land}.
  rich: |
    All at once, something zoomed by so fast that it had no shape.
    + It left behind a smell of burnt toast and lost keys.
    {hero} got caught in the draft and spun all the way to {land}.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: worried, prop: hat }
    simple: |
      “That wind is a Hurry!” cried {companion} the {companion.kind}.
      + It whirled around and tipped things over.
      {team} ducked as it whizzed by.
      [funny] {team} caught some flying underpants.
      [else] {team} caught the flying hats.
    rich: |
      “Look out, there’s a Hurry loose!” cried {a companion.kind} named {companion}.
      It was a small, dusty whirl, and it made all it touched go too fast.
      + The {crowd} had already had tomorrow’s lunch.
      {team} shouted a warning as it tore through {place1}.
      [funny] {team} caught six hats, a wig, and a pair of polka-dot shorts.
      [else] {team} caught the hats that came flying out behind it.
      + “Late, late, late,” it buzzed, and it went around again.
  - length: long
    scene: { place: 1, pose: think, mood: surprised, companion: worried }
    simple: |
      “What are you late for?” called {team}.
      “No time to find out!” said the Hurry.
      + Zip, it was gone, and zip, it was back.
      {team} got dizzy just from looking.
    rich: |
      “What are you late for?” called {team}, the next time it passed.
      “No time,” it said, and on the lap after that, “to find out!”
      + It was a slow way to chat with something so quick.
      {team} counted its laps and got to ninety in one breath.
      “It started on Monday, when I could not find my scarf,” said {companion}.
      + “I only said ‘quick’ one time, and there it was.”
  - length: medium
    scene: { place: 2, pose: hold, mood: surprised, companion: worried, prop: box }
    simple: |
      {team} set a trap with a box.
      {team} slammed the lid, quick!
      + Got it, they all thought.
      Now there was a very fast box.
    rich: |
      At {place2}, {team} set a trap with a box and a ticking clock.
      No Hurry can pass a clock, and in it went like a shot.
      + There was just time to see it check the hour and scream.
      {team} slammed the lid, and they all began to cheer.
      After that, the main problem in {land} was a very fast box.
      + It did nine laps before the bottom wore through.
  - length: short
    scene: { place: 2, pose: walk, mood: frustrated, companion: worried }
    simple: |
      {team} chased it, and it grew.
      {team} yelled, “Quick,” and it grew more!
      + Soon it was as big as a house.
      The more they rushed, the more it spun.
    rich: |
      {team} went after it at top speed, and the Hurry grew.
      {team} cut it off, yelling, “Quick, quick,” and it grew again.
      + Hearts thumped, arms waved, and all the words ran together.
      Soon it was as high as {tall}, and twice as wide.
      The harder they chased, the more it seemed to have to spin with.
      + It picked up {companion}, and put {companion.them} down facing the wrong way.
  - length: long
    scene: { place: 2, pose: stand, mood: worried, companion: worried }
    simple: |
      Now the Hurry got into them all.
      {team} clapped fast, clap-clap-clap!
      + {companion} said good night and good morning.
      {team} spun fast, round and round!
    rich: |
      By now, the Hurry had gotten into every one of them.
      {team} sang a whole song in one second, with the chorus.
      + {companion} went to bed, got up, and had a birthday.
      {team} told the end of a joke before the start.
      They were all getting so much done, and none of it was any fun.
      + Even their shadows were out of breath and had to drop behind.
  - length: medium
    scene: { place: 3, pose: think, mood: surprised, companion: worried }
    simple: |
      Then {team} stopped to let a snail by.
      The Hurry gave a small hiccup.
      + It slowed down, just a bit.
      “Did you see it shrink?” asked {team}.
    rich: |
      At {place3}, {team} had to stop and let a snail go by.
      It was a long wait, as the snail had a lot of shopping.
      + For the first time that day, someone in {land} was doing nothing.
      The Hurry coughed, missed a turn, and lost a foot off the top.
      “It shrank,” said {team}, “so where does it get its speed from?”
      + They looked down at their own jiggling hands, and they knew.
  - length: short
    scene: { place: 3, pose: breathe, mood: calm, companion: happy }
    simple: |
      [interest] {team} stood still and thought about {interest}.
      [else] {team} had an idea, and stood still.
      “{refrain},” whispered {team}.
      + Not one nose twitched, and not one toe.
      “{refrain},” they all said, and the Hurry stopped.
    rich: |
      “It runs on our rushing, so let’s all freeze,” said {team}.
      [interest] “{refrain},” said {team}, and thought slow thoughts about {interest}.
      [else] “{refrain},” said {team}, and turned as still as stone.
      + The Hurry buzzed from face to face, hunting for one small fidget.
      “{refrain},” they all breathed, and not an eyelash moved.
      It shrank to a gust, then a breeze, then a ball of gray fluff.
      + It turned around one last time, and it sat down.
  - length: long
    scene: { place: 3, pose: breathe, mood: determined, companion: worried }
    simple: |
      Uh-oh, {companion} had an itch!
      The Hurry perked up and gave a twirl.
      + Would it all start again?
      {team} scratched the spot, so, so slowly.
    rich: |
      Just then, {companion} got an itch, right on the {companion.part}.
      {companion.they} twitched, and the Hurry sat up and gave a hopeful twirl.
      + One good wriggle would be enough to start the whole thing off.
      {team} reached out, as slowly as a plant grows, and scratched.
      “{refrain},” sighed {companion}, and the twirl ran out.
      + It was the longest scratch in history, and also the best.
  - length: medium
    scene: { place: 3, pose: sit, mood: calm, companion: happy, prop: flower }
    simple: |
      The Hurry had never sat down before.
      {team} showed it a flower.
      + It looked and looked and looked.
      “Oh, I was too fast to see that,” it said.
    rich: |
      The Hurry had never been still before, and it gazed all around.
      “What is that?” it asked, and {team} said that it was a flower.
      + “And those round things on top of you?” it asked, and those were faces.
      “Well, I never,” it said, “I thought that the world was stripes.”
      {team} showed it a few more things that have edges.
      + It liked the {things} best, as they did not seem to be going anywhere.
  - length: long
    scene: { place: 3, pose: sit, mood: sleepy, companion: sleepy, prop: blanket }
    simple: |
      “Am I still late?” it asked.
      “You are right on time,” said {team}.
      + No one had told it that before.
      {team} made it a soft nest.
    rich: |
      “Am I still late?” it asked, with a last, small shiver.
      {team} thought it over and said, “No, you’re right on time.”
      + It asked to hear that again, and then once more.
      {team} made it a nest in {a container}, lined with a scarf.
      “So that’s where my scarf went,” said {companion}, but let it be.
      + All around them, {land} went back to one day at a time.
return:
  simple: |
    The Hurry purred, and they tiptoed back.
  rich: |
    The Hurry curled up, tucked in its tail, and began to purr.
    + It has been known as the Dawdle ever since.
    {hero} took the slow way back, and got there with time to spare.
